import {
  resolveUrl,
  useIsOffline,
  useSchoolTime,
  useSchoolTimeConverter,
  useSubmitWrite,
  getErrorBody,
  type IntegrationKeyResponse,
} from '@chalkline/api-client';
import {
  createIntegrationKey,
  revokeIntegrationKeyWrite,
  useIntegrationStatus,
} from '@chalkline/api-client/integration';
import {
  Button,
  Card,
  IconBlob,
  ListGroup,
  ListRow,
  Sheet,
  StateCard,
  Text,
  useConfirmation,
  useToast,
  type ButtonProps,
} from '@chalkline/ui';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useState, type ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWriteAction } from '../../components/use-write-action';
import { formatInlineDate } from '../../formatting/dates';

type CreateButtonProps = Pick<ButtonProps, 'isLoading' | 'isDisabled' | 'onPress'>;

/** Creates, replaces and revokes the key with which the parent product calls the server. */
export function ParentAppScreen(): ReactNode {
  const query = useIntegrationStatus();
  const showToast = useToast();
  const creation = useMutation({
    mutationFn: createIntegrationKey,
    onError: (error) => showToast(getErrorBody(error).message),
  });
  const createButtonProps: CreateButtonProps = {
    isLoading: creation.isPending,
    isDisabled: useIsOffline(),
    onPress: () => creation.mutate(),
  };

  return (
    <Screen title="Parent app">
      <QueryContent query={query} subject="the connection">
        {({ key }) => (
          <ScrollContent onRefresh={query.refetch}>
            {key ? (
              <KeyDetails integrationKey={key} createButtonProps={createButtonProps} />
            ) : (
              <StateCard
                icon={KeyIcon}
                hue="chat"
                title="No key yet"
                message="Create a key and give it to your parent app’s provider."
                action={{ ...createButtonProps, label: 'Create key' }}
              />
            )}
            <Text variant="detail" align="center">
              Whoever has the key can see your students’ and guardians’ details and write to staff
              as a guardian. Share it only with your provider.
            </Text>
          </ScrollContent>
        )}
      </QueryContent>
      {creation.data && <SecretSheet secret={creation.data} onDismiss={creation.reset} />}
    </Screen>
  );
}

interface KeyDetailsProps {
  integrationKey: IntegrationKeyResponse;
  createButtonProps: CreateButtonProps;
}

function KeyDetails({ integrationKey, createButtonProps }: KeyDetailsProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const revokeKey = useSubmitWrite(revokeIntegrationKeyWrite);
  const { runAction, buttonProps } = useWriteAction();
  const today = useSchoolTime().date;
  const { date, time } = useSchoolTimeConverter()(integrationKey.createdAt);
  const title = `Key ending in ${integrationKey.suffix}`;

  function confirmReplacement(): void {
    requestConfirmation({
      title: 'Replace the key?',
      message: 'The parent app stops working until its provider has the new key.',
      icon: ArrowsClockwiseIcon,
      confirmLabel: 'Create new key',
      onConfirm: createButtonProps.onPress,
    });
  }

  function confirmRevocation(): void {
    requestConfirmation({
      title: 'Revoke the key?',
      message: 'Parents stop getting messages and updates until you create a new one.',
      icon: ProhibitIcon,
      hue: 'error',
      confirmLabel: 'Revoke',
      onConfirm: () =>
        runAction({
          submitWrite: () => revokeKey({}, { title: 'Revoke the parent app’s key', detail: title }),
          successMessage: 'Key revoked',
        }),
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={title}
          detail={`Created ${formatInlineDate(date, today)} at ${time}`}
          leading={<IconBlob icon={KeyIcon} hue="success" />}
        />
        <ListRow
          title="Address"
          detail={resolveUrl('/api/v1/integration')}
          leading={<IconBlob icon={LinkIcon} hue="chat" />}
        />
      </ListGroup>
      <Button
        {...createButtonProps}
        label="Replace key"
        icon={ArrowsClockwiseIcon}
        variant="tonal"
        onPress={confirmReplacement}
      />
      <Button
        {...buttonProps}
        label="Revoke key"
        icon={ProhibitIcon}
        variant="tonal"
        hue="error"
        onPress={confirmRevocation}
      />
    </>
  );
}

function SecretSheet({ secret, onDismiss }: { secret: string; onDismiss(): void }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Sheet
      title="Your new key"
      message="Copy it now. You won’t see it again."
      icon={KeyIcon}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      <Card>
        <Text selectable>{secret}</Text>
      </Card>
      <Button
        label={isCopied ? 'Copied' : 'Copy key'}
        icon={isCopied ? CheckIcon : CopyIcon}
        variant="tonal"
        onPress={() => void setStringAsync(secret).then(setIsCopied)}
      />
    </Sheet>
  );
}

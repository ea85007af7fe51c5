import { useAccount, type CredentialsResponse } from '@chalkline/api-client';
import { Button, Card, Sheet, Stack, Text } from '@chalkline/ui';
import { setStringAsync } from 'expo-clipboard';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useState, type ReactNode } from 'react';

interface CredentialsSheetProps {
  credentials: CredentialsResponse;
  onDismiss(): void;
}

/** Shows a temporary password, which the server returns only once. */
export function CredentialsSheet({
  credentials: { user, temporaryPassword },
  onDismiss,
}: CredentialsSheetProps): ReactNode {
  const { school } = useAccount();
  const [isCopied, setIsCopied] = useState(false);
  const rows = [
    { label: 'School code', value: school.code },
    { label: 'Username', value: user.username },
    { label: 'Temporary password', value: temporaryPassword },
  ];

  function copyCredentials(): void {
    const text = rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
    void setStringAsync(text).then(setIsCopied);
  }

  return (
    <Sheet
      title="Sign-in details"
      message={`Give these to ${user.displayName}. You won’t see this password again.`}
      icon={KeyIcon}
      hue="people"
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            label={isCopied ? 'Copied' : 'Copy details'}
            icon={isCopied ? CheckIcon : CopyIcon}
            variant="tonal"
            hue="people"
            onPress={copyCredentials}
          />
          <Button label="Done" hue="people" onPress={onDismiss} />
        </>
      }
    >
      <Card>
        {rows.map(({ label, value }) => (
          <Stack key={label} gap="none">
            <Text variant="caption">{label}</Text>
            <Text variant="section" selectable>
              {value}
            </Text>
          </Stack>
        ))}
      </Card>
    </Sheet>
  );
}

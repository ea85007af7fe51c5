import { useSubmitWrite, type ReminderResponse } from '@chalkline/api-client';
import { deleteReminderWrite, useReminder } from '@chalkline/api-client/reminders';
import { Banner, Button, IconButton, useConfirmation } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWriteAction } from '../../components/use-write-action';
import { useScreenParams } from '../../navigation/screen-definition';
import { useUnavailableRedirect } from '../../navigation/use-unavailable-redirect';
import { ApprovalSection, ReminderCard } from './ReminderDetails';
import { useDoneAction } from './use-done-action';

export function ReminderScreen(): ReactNode {
  const { id } = useScreenParams<'Reminder'>();
  const navigation = useNavigation();
  const query = useReminder(id);
  const requestConfirmation = useConfirmation();
  const deleteReminder = useSubmitWrite(deleteReminderWrite);
  const { runAction, buttonProps: deleteButtonProps } = useWriteAction();
  const openEditor = (): void => navigation.navigate('ReminderEditor', { id });
  // The user's own deletion also makes a refetch return 404.
  useUnavailableRedirect(deleteButtonProps.isLoading ? null : query.error);

  function confirmDelete({ text }: ReminderResponse): void {
    requestConfirmation({
      title: 'Delete this reminder?',
      message: 'You can’t undo this.',
      icon: TrashIcon,
      hue: 'error',
      confirmLabel: 'Delete',
      onConfirm: () =>
        runAction({
          submitWrite: () =>
            deleteReminder(
              { path: { reminder_id: id } },
              { title: 'Delete reminder', detail: text },
            ),
          successMessage: 'Reminder deleted',
          onFinish: navigation.goBack,
        }),
    });
  }

  return (
    <Screen
      title="Reminder"
      actions={
        query.data && (
          <IconButton
            icon={PencilSimpleIcon}
            accessibilityLabel="Edit reminder"
            onPress={openEditor}
          />
        )
      }
      footer={query.data && <MainButton reminder={query.data} onEdit={openEditor} />}
    >
      <QueryContent query={query} subject="the reminder">
        {(reminder) => (
          <ScrollContent onRefresh={query.refetch}>
            {isSilenced(reminder) && (
              <Banner
                hue="neutral"
                icon={BellSlashIcon}
                message="Your notification settings silence this reminder."
                onPress={() => navigation.navigate('NotificationSettings')}
              />
            )}
            <ReminderCard reminder={reminder} />
            <ApprovalSection reminder={reminder} />
            <Button
              {...deleteButtonProps}
              label="Delete reminder"
              icon={TrashIcon}
              variant="tonal"
              hue="error"
              onPress={() => confirmDelete(reminder)}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function MainButton({
  reminder,
  onEdit,
}: {
  reminder: ReminderResponse;
  onEdit(): void;
}): ReactNode {
  const { isDone, isDisabled, toggleDone } = useDoneAction(reminder);
  if (isDone) {
    return (
      <Button
        label="Move back to To do"
        variant="tonal"
        isDisabled={isDisabled}
        onPress={toggleDone}
      />
    );
  }
  if (reminder.approval === 'rejected') {
    return <Button label="Edit and ask again" icon={PencilSimpleIcon} onPress={onEdit} />;
  }
  return (
    <Button label="Mark as done" icon={CheckIcon} isDisabled={isDisabled} onPress={toggleDone} />
  );
}

function isSilenced({ notifyAt, doneAt, approval }: ReminderResponse): boolean {
  return notifyAt === null && doneAt === null && approval !== 'rejected';
}

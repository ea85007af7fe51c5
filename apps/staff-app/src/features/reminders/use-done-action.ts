import { useSubmitWrite, type ReminderResponse } from '@chalkline/api-client';
import { setReminderDoneWrite, useIsReminderDone } from '@chalkline/api-client/reminders';

import { useWriteAction } from '../../components/use-write-action';

interface DoneAction {
  isDone: boolean;
  isDisabled: boolean;
  toggleDone(): void;
}

export function useDoneAction(reminder: ReminderResponse): DoneAction {
  const setDone = useSubmitWrite(setReminderDoneWrite);
  const isDone = useIsReminderDone(reminder);
  const { runAction, buttonProps } = useWriteAction();

  function toggleDone(): void {
    runAction({
      submitWrite: () =>
        setDone(
          { path: { reminder_id: reminder.id }, body: { isDone: !isDone } },
          { title: isDone ? 'Reopen reminder' : 'Mark reminder done', detail: reminder.text },
        ),
      successMessage: isDone ? 'Moved back to To do' : 'Moved to Done',
    });
  }

  return { isDone, isDisabled: buttonProps.isDisabled, toggleDone };
}

import { useSubmitWrite, type ReminderResponse } from '@chalkline/api-client';
import { approveReminderWrite, useApproval } from '@chalkline/api-client/reminders';
import { Avatar, Button, ListGroup, ListRow, Row, Stack } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWriteAction } from '../../components/use-write-action';
import { useScreenParams } from '../../navigation/screen-definition';
import { useUnavailableRedirect } from '../../navigation/use-unavailable-redirect';
import { RejectSheet } from './RejectSheet';
import { ApprovalSection, ReminderCard } from './ReminderDetails';

export function ApprovalScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useApproval(useScreenParams<'Approval'>().id);
  // The version that the approver read. An edit that arrives behind the sheet must not replace it.
  const [reminderToReject, setReminderToReject] = useState<ReminderResponse | null>(null);
  const approveReminder = useSubmitWrite(approveReminderWrite);
  const { runAction, buttonProps } = useWriteAction();
  const pendingReminder = query.data?.approval === 'pending' ? query.data : null;
  useUnavailableRedirect(query.error);

  function submitApproval({ id, version, text }: ReminderResponse): void {
    runAction({
      submitWrite: () =>
        approveReminder(
          { path: { reminder_id: id }, body: { version } },
          { title: 'Approve request', detail: text },
        ),
      successMessage: 'Request approved',
      onFinish: navigation.goBack,
    });
  }

  return (
    <Screen
      title="Approval request"
      footer={
        pendingReminder && (
          <Row gap="sm">
            <Stack isFlexible>
              <Button
                label="Reject"
                icon={XIcon}
                variant="tonal"
                hue="error"
                isDisabled={buttonProps.isDisabled || buttonProps.isLoading}
                onPress={() => setReminderToReject(pendingReminder)}
              />
            </Stack>
            <Stack isFlexible>
              <Button
                {...buttonProps}
                label="Approve"
                icon={CheckIcon}
                hue="success"
                onPress={() => submitApproval(pendingReminder)}
              />
            </Stack>
          </Row>
        )
      }
    >
      <QueryContent query={query} subject="the request">
        {(reminder) => (
          <ScrollContent onRefresh={query.refetch}>
            <ListGroup>
              <ListRow
                title={reminder.ownerName}
                detail="Asked for your approval"
                leading={<Avatar name={reminder.ownerName} />}
              />
            </ListGroup>
            <ReminderCard reminder={reminder} />
            {reminder.approval !== 'pending' && <ApprovalSection reminder={reminder} />}
          </ScrollContent>
        )}
      </QueryContent>
      <RejectSheet
        reminder={reminderToReject}
        onDismiss={() => setReminderToReject(null)}
        onFinish={navigation.goBack}
      />
    </Screen>
  );
}

import { useSubmitWrite } from '@chalkline/api-client';
import {
  countStatuses,
  queueAttendance,
  reopenAttendanceWrite,
  type AttendanceSheet,
} from '@chalkline/api-client/attendance';
import { Button, useConfirmation, useToast } from '@chalkline/ui';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { LockOpenIcon } from 'phosphor-react-native/src/icons/LockOpen';
import type { ReactNode } from 'react';

import { STORAGE_FAILURE_MESSAGE, useWriteAction } from '../../components/use-write-action';
import { formatLongDate } from '../../formatting/dates';
import { formatCounts, STATUS_STYLES } from './attendance-text';

export function SubmitButton({
  sheet,
  onQueued,
}: {
  sheet: AttendanceSheet;
  onQueued(): void;
}): ReactNode {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const countsText = formatCounts(countStatuses(sheet.rows.map(({ status }) => status)));

  function submitSheet(): void {
    const records = sheet.rows.map(({ studentId, status }) => ({ studentId, status }));
    const exceptionLines = sheet.rows
      .filter(({ status }) => status !== 'present')
      .map(({ fullName, status }) => `${fullName}: ${STATUS_STYLES[status].label}`);
    const summary = {
      title: `Attendance · ${sheet.name}`,
      detail: [countsText, ...exceptionLines].join('\n'),
    };
    queueAttendance(sheet, records, summary).then(onQueued, () =>
      showToast(STORAGE_FAILURE_MESSAGE),
    );
  }

  function confirmSubmission(): void {
    requestConfirmation({
      title: 'Submit this register?',
      message: `${countsText}. Only an administrator can reopen it.`,
      icon: ClipboardTextIcon,
      hue: 'people',
      confirmLabel: 'Submit',
      onConfirm: submitSheet,
    });
  }

  return <Button label="Submit attendance" hue="people" onPress={confirmSubmission} />;
}

export function ReopenButton({
  sheet: { date, classId, name },
}: {
  sheet: AttendanceSheet;
}): ReactNode {
  const requestConfirmation = useConfirmation();
  const reopenAttendance = useSubmitWrite(reopenAttendanceWrite);
  const { runAction, buttonProps } = useWriteAction();
  const summary = { title: `Reopen attendance · ${name}`, detail: formatLongDate(date) };

  function confirmReopening(): void {
    requestConfirmation({
      title: 'Reopen this register?',
      message: 'Its marks are kept, and it can be submitted once more.',
      icon: LockOpenIcon,
      hue: 'people',
      confirmLabel: 'Reopen',
      onConfirm: () =>
        runAction({
          submitWrite: () => reopenAttendance({ path: { date, class_id: classId } }, summary),
          successMessage: 'Register reopened',
        }),
    });
  }

  return (
    <Button
      {...buttonProps}
      label="Reopen register"
      icon={LockOpenIcon}
      variant="tonal"
      hue="people"
      onPress={confirmReopening}
    />
  );
}

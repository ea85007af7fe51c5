import { useSchoolTime, type ReminderResponse } from '@chalkline/api-client';
import {
  Avatar,
  Pill,
  Row,
  spacing,
  Stack,
  targetSize,
  Text,
  Touchable,
  useTheme,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../formatting/counts';
import { formatInlineTimestamp } from '../../formatting/timestamps';
import { ApprovalPill } from './ApprovalPill';
import { getDueSection } from './due-times';
import { useDoneAction } from './use-done-action';

interface RowProps {
  reminder: ReminderResponse;
}

/** One of the user's own reminders, with a checkbox that marks it done. */
export function ReminderRow({ reminder }: RowProps): ReactNode {
  const navigation = useNavigation();
  const { palette, hues } = useTheme();
  const now = useSchoolTime();
  const { isDone, isDisabled, toggleDone } = useDoneAction(reminder);
  const isOverdue = !isDone && getDueSection(reminder, now) === 'Overdue';
  return (
    <Row gap="none" align="stretch">
      <Touchable
        role="checkbox"
        aria-label={`Done: ${reminder.text}`}
        aria-checked={isDone}
        disabled={isDisabled}
        onPress={toggleDone}
        style={[styles.checkbox, isDisabled && styles.disabled]}
      >
        {isDone ? (
          <CheckCircleIcon size={30} color={hues.success.color} weight="fill" />
        ) : (
          <CircleIcon size={30} color={palette.inputBorder} />
        )}
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('Reminder', { id: reminder.id })}
        style={styles.reminder}
      >
        <RowContent
          reminder={reminder}
          detail={`${isOverdue ? 'Was due' : 'Due'} ${formatInlineTimestamp(reminder.dueAt, now.date)}`}
          isOverdue={isOverdue}
        />
      </Touchable>
    </Row>
  );
}

/** A colleague's reminder that was sent to the user for approval. */
export function ApprovalRow({ reminder }: RowProps): ReactNode {
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  return (
    <Touchable
      onPress={() => navigation.navigate('Approval', { id: reminder.id })}
      style={styles.approval}
    >
      <Avatar name={reminder.ownerName} />
      <RowContent
        reminder={reminder}
        detail={`${reminder.ownerName} · due ${formatInlineTimestamp(reminder.dueAt, today)}`}
      />
    </Touchable>
  );
}

function RowContent({
  reminder,
  detail,
  isOverdue,
}: RowProps & { detail: string; isOverdue?: boolean }): ReactNode {
  const { text, approval, images, rejectReason } = reminder;
  return (
    <Stack gap="xs" isFlexible>
      <Stack gap="none">
        <Text variant="rowTitle" numberOfLines={2}>
          {text}
        </Text>
        <Text variant="detail" hue={isOverdue ? 'error' : undefined}>
          {detail}
        </Text>
      </Stack>
      {(approval !== 'none' || images.length > 0) && (
        <Row gap="xs" wraps>
          <ApprovalPill approval={approval} />
          {images.length > 0 && (
            <Pill hue="neutral" icon={ImagesIcon} label={formatCount(images.length, 'photo')} />
          )}
        </Row>
      )}
      {rejectReason ? (
        <Text variant="detail" numberOfLines={2}>
          {rejectReason}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: targetSize.large, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  reminder: {
    flex: 1,
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  approval: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

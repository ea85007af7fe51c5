import {
  useAccount,
  useSchoolTime,
  useSubmitWrite,
  type DutyResponse,
} from '@chalkline/api-client';
import { setDutyDoneWrite } from '@chalkline/api-client/duties';
import { Button, ListRow, Pill, Row, spacing, Stack } from '@chalkline/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWriteAction } from '../../components/use-write-action';
import { joinDetails } from '../../formatting/details';

/** A duty. Its own officer can mark it done from its day on, and undo that. */
export function DutyRow({ duty, onPress }: { duty: DutyResponse; onPress?(): void }): ReactNode {
  const isOwn = useAccount().user.id === duty.officerId;
  const isDue = duty.date <= useSchoolTime().date;
  const detail = joinDetails(`${duty.from}–${duty.to}`, !isOwn && duty.officerName);

  if (isOwn && isDue) {
    return (
      <Row gap="none" style={styles.row}>
        <Stack isFlexible>
          <ListRow title={duty.place} detail={detail} trailing={null} onPress={onPress} />
        </Stack>
        <DoneButton duty={duty} />
      </Row>
    );
  }
  return (
    <ListRow
      title={duty.place}
      detail={detail}
      trailing={duty.done ? <Pill hue="success" icon={CheckIcon} label="Done" /> : undefined}
      onPress={onPress}
    />
  );
}

function DoneButton({ duty: { id, place, done } }: { duty: DutyResponse }): ReactNode {
  const setDutyDone = useSubmitWrite(setDutyDoneWrite);
  const { runAction, buttonProps } = useWriteAction();
  const title = `Mark ${place} ${done ? 'not done' : 'done'}`;

  function toggleDone(): void {
    runAction({
      submitWrite: () =>
        setDutyDone({ path: { duty_id: id }, body: { done: !done } }, { title, detail: 'Duty' }),
    });
  }

  return (
    <Button
      {...buttonProps}
      label={done ? 'Done' : 'Mark done'}
      accessibilityLabel={title}
      icon={done ? CheckIcon : undefined}
      variant={done ? 'tonal' : 'filled'}
      hue={done ? 'success' : 'people'}
      size="small"
      onPress={toggleDone}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
});

import { discardWrite, refetchActiveQueries } from '@chalkline/api-client';
import { canWriteSubject } from '@chalkline/api-client/classes';
import {
  buildMarkReview,
  getCellKey,
  queueMarks,
  useRejectedMarks,
  type MarkChange,
} from '@chalkline/api-client/marks';
import {
  Button,
  Card,
  ChoicePills,
  ListGroup,
  ListRow,
  Pill,
  SectionLabel,
  Stack,
  Text,
  useConfirmation,
  useToast,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { STORAGE_FAILURE_MESSAGE } from '../../components/use-write-action';
import { formatCount } from '../../formatting/counts';
import { useScreenParams } from '../../navigation/screen-definition';
import { formatScore, SAVE_STATUS_MESSAGES } from './mark-text';
import { MarkSheetLoader, type MarkSheetProps } from './MarkSheetLoader';

type Resolution = 'local' | 'remote';

/** Resolves the conflicts in a class's refused marks, and saves the marks that were held with them. */
export function MarkReviewScreen(): ReactNode {
  const { classId } = useScreenParams<'MarkReview'>();
  return <MarkSheetLoader classId={classId} title="Review marks" Content={MarkReview} />;
}

function MarkReview({ schoolClass, sheet }: MarkSheetProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { writeIds, changes } = useRejectedMarks(schoolClass.id);
  const [resolutions, setResolutions] = useState<Record<string, Resolution>>({});
  const { conflicts, validChanges, invalidChanges } = buildMarkReview(sheet, changes, (subject) =>
    canWriteSubject(schoolClass, subject),
  );
  const getResolution = (conflict: MarkChange): Resolution | undefined =>
    resolutions[getConflictKey(conflict)];

  const { mutate: saveReview, isPending } = useMutation({
    mutationFn: async () => {
      const keptChanges = [
        ...validChanges,
        ...conflicts.filter((conflict) => getResolution(conflict) === 'local'),
      ];
      // The replacement is stored before the refused writes are removed, so a crash loses nothing.
      if (keptChanges.length > 0) {
        await queueMarks(schoolClass, keptChanges, (status) =>
          showToast(SAVE_STATUS_MESSAGES[status]),
        );
      }
      await Promise.all(writeIds.map(discardWrite));
    },
    onSuccess: () => navigation.goBack(),
    onError: () => showToast(STORAGE_FAILURE_MESSAGE),
  });

  function confirmDiscard(): void {
    requestConfirmation({
      title: `Discard ${formatCount(invalidChanges.length, 'mark')}?`,
      message: 'What’s under “Can’t be saved” will never reach your school.',
      icon: TrashIcon,
      hue: 'error',
      confirmLabel: 'Discard and finish',
      onConfirm: saveReview,
    });
  }

  return (
    <Screen
      title="Review marks"
      subtitle={schoolClass.name}
      footer={
        <Button
          label="Finish review"
          hue="teaching"
          isLoading={isPending}
          isDisabled={!conflicts.every(getResolution)}
          onPress={invalidChanges.length > 0 ? confirmDiscard : saveReview}
        />
      }
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        {conflicts.length > 0 && <SectionLabel label="Choose which to keep" />}
        {conflicts.map((conflict) => (
          <ConflictCard
            key={getCellKey(conflict)}
            conflict={conflict}
            resolution={getResolution(conflict)}
            onResolve={(resolution) =>
              setResolutions({ ...resolutions, [getConflictKey(conflict)]: resolution })
            }
          />
        ))}
        <ChangeList title="Can’t be saved" changes={invalidChanges} />
        <ChangeList title="Ready to save" changes={validChanges} />
      </ScrollContent>
    </Screen>
  );
}

/** Includes the remote score, so that the user chooses again if it changes once more. */
function getConflictKey(conflict: MarkChange): string {
  return `${getCellKey(conflict)}/${conflict.previousScore}`;
}

interface ConflictCardProps {
  conflict: MarkChange;
  resolution: Resolution | undefined;
  onResolve(resolution: Resolution): void;
}

function ConflictCard({ conflict, resolution, onResolve }: ConflictCardProps): ReactNode {
  return (
    <Card>
      <Stack gap="none">
        <Text variant="rowTitle">{conflict.label}</Text>
        <Text variant="detail">This mark was changed before yours arrived.</Text>
      </Stack>
      <ChoicePills<Resolution>
        hue="teaching"
        options={[
          { value: 'local', label: `Yours: ${formatScore(conflict.score)}` },
          { value: 'remote', label: `Current: ${formatScore(conflict.previousScore)}` },
        ]}
        selectedValues={resolution ? [resolution] : []}
        onPress={onResolve}
      />
    </Card>
  );
}

interface ChangeListProps {
  title: string;
  changes: readonly (MarkChange & { reason?: string })[];
}

function ChangeList({ title, changes }: ChangeListProps): ReactNode {
  if (changes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={title} />
      <ListGroup>
        {changes.map((change) => (
          <ListRow
            key={getCellKey(change)}
            title={change.label}
            detail={change.reason}
            trailing={
              <Pill hue={change.reason ? 'error' : 'teaching'} label={formatScore(change.score)} />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

import type { ClassResponse, MarkSheetResponse } from '@chalkline/api-client';
import {
  findScoreError,
  parseScore,
  queueMarks,
  type MarkDraft,
} from '@chalkline/api-client/marks';
import { Button, Row, Stack, Text, useToast } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDiscardGuard } from '../../components/forms/use-discard-guard';
import { STORAGE_FAILURE_MESSAGE } from '../../components/use-write-action';
import { formatCount } from '../../formatting/counts';
import { isDraftChanged, type MarkEntryStore } from './mark-entry.store';
import { SAVE_STATUS_MESSAGES } from './mark-text';

interface MarksFooterProps {
  store: MarkEntryStore;
  schoolClass: ClassResponse;
  sheet: MarkSheetResponse;
  rejectedCount: number;
  isWritable: boolean;
  onSelectSubject(subject: string): void;
}

/** Counts the changes in all subjects, and offers Next and Save. */
export function MarksFooter({
  store,
  schoolClass,
  sheet,
  rejectedCount,
  isWritable,
  onSelectSubject,
}: MarksFooterProps): ReactNode {
  const showToast = useToast();
  const { drafts, activeCell, activateCell, removeDrafts } = useStore(store);
  const changedDrafts = drafts.filter(isDraftChanged);
  const invalidDrafts = listInvalidDrafts(sheet, changedDrafts);
  const hasChanges = changedDrafts.length > 0;
  useDiscardGuard(hasChanges, () => removeDrafts(drafts));

  const { mutate: queueDrafts, isPending } = useMutation({
    mutationFn: async (savedDrafts: MarkDraft[]) => {
      const changes = savedDrafts.map(({ text, ...cell }) => ({
        ...cell,
        score: parseScore(text),
      }));
      await queueMarks(schoolClass, changes, (status) => showToast(SAVE_STATUS_MESSAGES[status]));
      removeDrafts(savedDrafts);
      activateCell(null);
    },
    onError: () => showToast(STORAGE_FAILURE_MESSAGE),
  });

  function saveMarks(): void {
    const [firstInvalid] = invalidDrafts;
    if (!firstInvalid) {
      queueDrafts(changedDrafts);
    } else if (firstInvalid.subject === undefined) {
      removeDrafts([firstInvalid.draft]);
      showToast(`Not saved. ${firstInvalid.draft.label} is no longer on the sheet.`);
    } else {
      onSelectSubject(firstInvalid.subject);
      activateCell(firstInvalid.draft);
      showToast('Not saved. Fix the marks in red first.');
    }
  }

  if (!hasChanges && !activeCell && rejectedCount > 0) {
    return <ReviewPrompt classId={schoolClass.id} rejectedCount={rejectedCount} />;
  }
  if (!hasChanges && !isWritable) {
    return (
      <Text variant="detail" align="center">
        {schoolClass.isArchived
          ? 'This class is archived.'
          : 'Only this subject’s teachers can change it.'}
      </Text>
    );
  }
  return (
    <Row gap="sm">
      <Stack gap="none" isFlexible>
        <Text variant="button" hue={hasChanges ? undefined : 'neutral'}>
          {hasChanges ? formatCount(changedDrafts.length, 'change') : 'No changes'}
        </Text>
        {invalidDrafts.length > 0 && (
          <Text variant="detail" hue="error">
            {formatCount(invalidDrafts.length, 'needs fixing', 'need fixing')}
          </Text>
        )}
      </Stack>
      <NextButton store={store} sheet={sheet} />
      <Button
        label={activeCell ? 'Save' : 'Save marks'}
        accessibilityLabel="Save marks"
        hue="teaching"
        size="small"
        isDisabled={!hasChanges || isPending}
        onPress={saveMarks}
      />
    </Row>
  );
}

function NextButton({
  store,
  sheet: { students },
}: Pick<MarksFooterProps, 'store' | 'sheet'>): ReactNode {
  const { activeCell, activateCell } = useStore(store);
  if (!activeCell) {
    return null;
  }
  const nextStudent = students[students.findIndex(({ id }) => id === activeCell.studentId) + 1];
  return (
    <Button
      label={nextStudent ? 'Next' : 'Done'}
      variant="tonal"
      hue="teaching"
      size="small"
      onPress={() =>
        activateCell(nextStudent ? { ...activeCell, studentId: nextStudent.id } : null)
      }
    />
  );
}

function ReviewPrompt({
  classId,
  rejectedCount,
}: {
  classId: string;
  rejectedCount: number;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={`Review ${formatCount(rejectedCount, 'unsaved mark')}`}
      hue="warning"
      size="small"
      onPress={() => navigation.navigate('MarkReview', { classId })}
    />
  );
}

/** `subject` is undefined if the draft's cell has left `sheet`, so the user cannot correct it. */
function listInvalidDrafts(
  sheet: MarkSheetResponse,
  drafts: readonly MarkDraft[],
): { draft: MarkDraft; subject: string | undefined }[] {
  return drafts.flatMap((draft) => {
    const assessment = sheet.assessments.find(({ id }) => id === draft.assessmentId);
    const hasStudent = sheet.students.some(({ id }) => id === draft.studentId);
    return findScoreError(parseScore(draft.text), assessment?.maxScore ?? Infinity)
      ? [{ draft, subject: hasStudent ? assessment?.subject : undefined }]
      : [];
  });
}

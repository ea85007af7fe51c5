import type { MarkColumnResponse, MarkStudentResponse } from '@chalkline/api-client';
import {
  calculateAverage,
  findScoreError,
  parseScore,
  type MarkChange,
  type MarkDraft,
} from '@chalkline/api-client/marks';
import { targetSize, Text, Touchable } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { StickyGridRow } from '../../components/StickyGrid';
import { isDraftChanged, type MarkEntryStore } from './mark-entry.store';
import { formatAverage, formatScore } from './mark-text';
import { MarkCell, type CellStatus } from './MarkCell';

/** A longer name is set in smaller type, so that its words fit the column. */
const MAX_NAME_LENGTH = 24;

interface MarkRowProps {
  store: MarkEntryStore;
  student: MarkStudentResponse;
  /** The student's index in each assessment's `scores`. */
  studentIndex: number;
  nextStudentId: string | undefined;
  assessments: readonly MarkColumnResponse[];
  rejectedChanges: readonly MarkChange[];
  isWritable: boolean;
}

interface CellState {
  text: string;
  /** The score that counts towards the row's average. */
  score: number | null;
  status: CellStatus;
  message?: string;
}

/** A student's name, average and marks. It subscribes only to that student's drafts. */
export const MarkRow = memo(function MarkRow({
  store,
  student,
  studentIndex,
  nextStudentId,
  assessments,
  rejectedChanges,
  isWritable,
}: MarkRowProps): ReactNode {
  const navigation = useNavigation();
  const drafts = useStore(
    store,
    useShallow((state) => state.drafts.filter(({ studentId }) => studentId === student.id)),
  );
  const activeAssessmentId = useStore(store, ({ activeCell }) => activeCell?.assessmentId);
  const isActiveRow = useStore(store, ({ activeCell }) => activeCell?.studentId === student.id);
  const activeColumnMode = isActiveRow ? 'focusedInput' : 'input';
  const inactiveColumnMode = isWritable ? 'button' : 'readOnly';

  const cells = assessments.map((assessment) => {
    const isThisCell = ({ assessmentId, studentId }: MarkDraft | MarkChange): boolean =>
      assessmentId === assessment.id && studentId === student.id;
    const savedScore = assessment.scores[studentIndex] ?? null;
    const draft = drafts.find(isThisCell);
    const state = draft
      ? describeDraft(draft, assessment.maxScore)
      : describeSavedScore(savedScore, rejectedChanges.find(isThisCell));
    return { ...state, assessment, savedScore, maxScore: assessment.maxScore };
  });
  const messages = cells.flatMap(({ assessment, status, message }) =>
    message
      ? [
          <Text
            key={assessment.id}
            variant="detail"
            hue={status === 'invalid' ? 'error' : 'warning'}
            role="alert"
            align="right"
          >
            {message}
          </Text>,
        ]
      : [],
  );

  return (
    <StickyGridRow
      leading={
        <Touchable
          onPress={() => navigation.navigate('Student', { id: student.id })}
          style={styles.student}
        >
          <Text
            variant={student.fullName.length > MAX_NAME_LENGTH ? 'label' : 'button'}
            numberOfLines={4}
          >
            {student.fullName}
          </Text>
          <Text variant="detail">{formatAverage(calculateAverage(cells), 'Not graded')}</Text>
        </Touchable>
      }
      message={messages.length > 0 && messages}
    >
      {cells.map(({ assessment, savedScore, text, status }) => (
        <MarkCell
          key={assessment.id}
          store={store}
          student={student}
          nextStudentId={nextStudentId}
          assessment={assessment}
          savedScore={savedScore}
          text={text}
          status={status}
          mode={assessment.id === activeAssessmentId ? activeColumnMode : inactiveColumnMode}
        />
      ))}
    </StickyGridRow>
  );
});

function describeDraft(draft: MarkDraft, maxScore: number): CellState {
  const { text, previousScore } = draft;
  const score = parseScore(text);
  const message = findScoreError(score, maxScore);
  return message
    ? { text, score: previousScore, status: 'invalid', message }
    : { text, score, status: isDraftChanged(draft) ? 'changed' : 'saved' };
}

function describeSavedScore(
  score: number | null,
  rejectedChange: MarkChange | undefined,
): CellState {
  const text = String(score ?? '');
  if (rejectedChange && rejectedChange.score !== score) {
    const message = `Not saved: you entered ${formatScore(rejectedChange.score)}.`;
    return { text, score, status: 'rejected', message };
  }
  return { text, score, status: 'saved' };
}

const styles = StyleSheet.create({
  student: { justifyContent: 'center', minHeight: targetSize.small },
});

import { useSubmitWrite } from '@chalkline/api-client';
import { addExamToMarksWrite } from '@chalkline/api-client/exams';
import { Button, useConfirmation } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ExamIcon } from 'phosphor-react-native/src/icons/Exam';
import { PencilLineIcon } from 'phosphor-react-native/src/icons/PencilLine';
import type { ReactNode } from 'react';

import { useWriteAction } from '../../../components/use-write-action';
import { formatCount } from '../../../formatting/counts';
import { listShortAnswers, type ResultsProps } from './grading';

/** The next step for an exam with ended attempts: grading, and then adding it to marks. */
export function ResultsButton(props: ResultsProps): ReactNode {
  const navigation = useNavigation();
  const ungradedCount = listShortAnswers(props).filter(({ score }) => score === null).length;
  if (ungradedCount === 0) {
    return <AddToMarksButton {...props} />;
  }
  return (
    <Button
      label={`Grade ${formatCount(ungradedCount, 'answer')}`}
      icon={PencilLineIcon}
      hue="teaching"
      onPress={() => navigation.navigate('ExamGrading', { examId: props.exam.id })}
    />
  );
}

function AddToMarksButton({ exam, results }: ResultsProps): ReactNode {
  const addExamToMarks = useSubmitWrite(addExamToMarksWrite);
  const requestConfirmation = useConfirmation();
  const { runAction, buttonProps } = useWriteAction();
  const isLinked = exam.assessmentId !== null;
  const label = isLinked ? 'Update marks' : 'Add to marks';
  const gradedCount = results.students.filter(({ attempt }) => attempt?.status === 'graded').length;
  const scoresText = formatCount(gradedCount, 'score');

  function confirmTransfer(): void {
    requestConfirmation({
      title: `${label}?`,
      message: isLinked
        ? `${scoresText} will overwrite this exam’s column, including any that you edited there.`
        : `${scoresText} will go into a new ${exam.subject} column, out of ${exam.totalPoints}.`,
      icon: ExamIcon,
      hue: 'teaching',
      confirmLabel: label,
      onConfirm: () =>
        runAction({
          submitWrite: () =>
            addExamToMarks({ path: { exam_id: exam.id } }, { title: label, detail: exam.title }),
          successMessage: isLinked ? 'Marks updated' : 'Added to marks',
        }),
    });
  }

  return (
    <Button
      {...buttonProps}
      label={label}
      icon={ExamIcon}
      hue="teaching"
      onPress={confirmTransfer}
    />
  );
}

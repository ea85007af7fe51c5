import { useSchoolTime, useSubmitWrite, type ExamResponse } from '@chalkline/api-client';
import { deleteExamWrite } from '@chalkline/api-client/exams';
import { Button, Row, Stack } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

import { CourseworkCard } from '../../components/coursework/CourseworkCard';
import { FormActionButton } from '../../components/forms/FormActionButton';
import { joinDetails } from '../../formatting/details';
import { formatTimestampRange } from '../../formatting/timestamps';
import { getExamStatus, STATUS_PILLS } from './exam-status';
import { formatQuestionTotals } from './exam-text';

const BUTTON_PROPS = { variant: 'tonal', hue: 'teaching', size: 'small' } as const;

export function ExamOverview({ exam }: { exam: ExamResponse }): ReactNode {
  const { id, title, opensAt, closesAt, durationMin, questions } = exam;
  const navigation = useNavigation();
  const now = useSchoolTime();
  return (
    <CourseworkCard
      record={exam}
      status={STATUS_PILLS[getExamStatus(exam, now)]}
      details={[
        { icon: CalendarBlankIcon, text: formatTimestampRange(opensAt, closesAt, now.date) },
        {
          icon: TimerIcon,
          text: joinDetails(`${durationMin} min`, formatQuestionTotals(questions)),
        },
      ]}
    >
      <Row gap="sm">
        <Stack isFlexible>
          <Button
            {...BUTTON_PROPS}
            label="Preview"
            onPress={() => navigation.navigate('ExamPreview', { title, durationMin, questions })}
          />
        </Stack>
        <Stack isFlexible>
          <Button
            {...BUTTON_PROPS}
            label="Duplicate"
            onPress={() => navigation.navigate('ExamEditor', { id, isCopy: true })}
          />
        </Stack>
      </Row>
    </CourseworkCard>
  );
}

export function DeleteExamButton({ exam: { id, title } }: { exam: ExamResponse }): ReactNode {
  const deleteExam = useSubmitWrite(deleteExamWrite);
  return (
    <FormActionButton
      label="Delete exam"
      icon={TrashIcon}
      hue="error"
      confirmation={{ title: `Delete “${title}”?`, message: 'Its questions will be deleted too.' }}
      successMessage="Exam deleted"
      submitWrite={() =>
        deleteExam({ path: { exam_id: id } }, { title: 'Delete exam', detail: title })
      }
    />
  );
}

import {
  refetchActiveQueries,
  useSchoolTime,
  type AssignmentResponse,
  type AssignmentStudentResponse,
} from '@chalkline/api-client';
import { useAssignment } from '@chalkline/api-client/assignments';
import {
  Avatar,
  Button,
  Card,
  ListGroup,
  ListRow,
  Row,
  SectionLabel,
  Stack,
  Text,
} from '@chalkline/ui';
import { useState, type ReactNode } from 'react';

import { AttachmentList } from '../../components/attachments/AttachmentList';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatInlineTimestamp } from '../../formatting/timestamps';
import { useScreenParams } from '../../navigation/screen-definition';

export function SubmissionScreen(): ReactNode {
  const { assignmentId } = useScreenParams<'Submission'>();
  return (
    <RecordLoader query={useAssignment(assignmentId)} title="Submission" subject="this work">
      {(assignment) => <SubmissionPager assignment={assignment} />}
    </RecordLoader>
  );
}

function SubmissionPager({ assignment }: { assignment: AssignmentResponse }): ReactNode {
  const [studentId, setStudentId] = useState(useScreenParams<'Submission'>().studentId);
  const students = assignment.students.filter(({ submission }) => submission);
  const index = students.findIndex(({ id }) => id === studentId);
  const student = students[index];

  function renderStepButton(
    label: string,
    target: AssignmentStudentResponse | undefined,
  ): ReactNode {
    return (
      <Stack isFlexible>
        <Button
          label={label}
          variant="tonal"
          hue="teaching"
          isDisabled={!target}
          onPress={() => target && setStudentId(target.id)}
        />
      </Stack>
    );
  }

  return (
    <Screen
      title={`Submission ${index + 1} of ${students.length}`}
      subtitle={assignment.title}
      footer={
        students.length > 1 && (
          <Row gap="sm">
            {renderStepButton('Previous', students[index - 1])}
            {renderStepButton('Next', students[index + 1])}
          </Row>
        )
      }
    >
      <ScrollContent key={studentId} onRefresh={refetchActiveQueries}>
        {student && <SubmissionContent student={student} />}
      </ScrollContent>
    </Screen>
  );
}

function SubmissionContent({
  student: { fullName, submission },
}: {
  student: AssignmentStudentResponse;
}): ReactNode {
  const today = useSchoolTime().date;
  if (!submission) {
    return null;
  }
  const { text, attachments, submittedAt, isLate } = submission;
  return (
    <>
      <ListGroup>
        <ListRow
          title={fullName}
          detail={`${isLate ? 'Late' : 'On time'} · ${formatInlineTimestamp(submittedAt, today)}`}
          leading={<Avatar name={fullName} />}
        />
      </ListGroup>
      {text !== '' && (
        <>
          <SectionLabel label="Their answer" />
          <Card>
            <Text selectable>{text}</Text>
          </Card>
        </>
      )}
      {attachments.length > 0 && (
        <>
          <SectionLabel label="Files" />
          <Card>
            <AttachmentList attachments={attachments} />
          </Card>
        </>
      )}
    </>
  );
}

import {
  parseSchoolTimestamp,
  refetchActiveQueries,
  useSchoolTime,
  type AssignmentResponse,
  type AssignmentStudentResponse,
} from '@chalkline/api-client';
import { useAssignment } from '@chalkline/api-client/assignments';
import {
  Avatar,
  IconButton,
  ListRow,
  Pill,
  Row,
  SegmentedControl,
  StateCard,
  StatTile,
  Text,
  type Option,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { useState, type ReactNode } from 'react';

import { AttachmentList } from '../../components/attachments/AttachmentList';
import { useCanWriteCoursework } from '../../components/coursework/coursework';
import { CourseworkCard } from '../../components/coursework/CourseworkCard';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { formatRelativeDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { formatInlineTimestamp, isTimeReached } from '../../formatting/timestamps';
import { useScreenParams } from '../../navigation/screen-definition';
import {
  describeSubmissionStatus,
  getSubmissionStatus,
  SUBMISSION_STATUSES,
} from './submission-status';

type RosterFilter = 'all' | 'received' | 'missing';

const FILTER_OPTIONS: readonly Option<RosterFilter>[] = [
  { value: 'all', label: 'Everyone' },
  { value: 'received', label: 'Handed in' },
  { value: 'missing', label: 'Missing' },
];
const EMPTY_STATES: Record<RosterFilter, { title: string; message: string }> = {
  all: { title: 'No students yet', message: 'This class’s students will be listed here.' },
  received: { title: 'Nothing handed in yet', message: 'Work arrives from the parent app.' },
  missing: { title: 'Nothing is missing', message: 'Everyone has handed in their work.' },
};

export function AssignmentScreen(): ReactNode {
  const { id } = useScreenParams<'Assignment'>();
  return (
    <RecordLoader query={useAssignment(id)} title="Assignment" subject="the assignment">
      {(assignment) => <AssignmentDetails assignment={assignment} />}
    </RecordLoader>
  );
}

function AssignmentDetails({ assignment }: { assignment: AssignmentResponse }): ReactNode {
  const navigation = useNavigation();
  const canWrite = useCanWriteCoursework(assignment);
  const [filter, setFilter] = useState<RosterFilter>('all');
  const students = assignment.students.filter(
    ({ submission }) => filter === 'all' || filter === (submission ? 'received' : 'missing'),
  );
  return (
    <Screen
      title={joinDetails('Assignment', assignment.className)}
      actions={
        canWrite && (
          <IconButton
            icon={PencilSimpleIcon}
            accessibilityLabel="Edit assignment"
            onPress={() => navigation.navigate('AssignmentEditor', { id: assignment.id })}
          />
        )
      }
    >
      <SearchableList
        query={{ data: students, error: null, refetch: refetchActiveQueries }}
        subject="the submissions"
        searchLabel="Search students"
        getSearchText={({ fullName }) => fullName}
        header={
          <>
            <AssignmentSummary assignment={assignment} />
            <SegmentedControl<RosterFilter>
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderRow={(student) => <SubmissionRow assignment={assignment} student={student} />}
        emptyState={<StateCard icon={TrayIcon} hue="teaching" {...EMPTY_STATES[filter]} />}
      />
    </Screen>
  );
}

function AssignmentSummary({ assignment }: { assignment: AssignmentResponse }): ReactNode {
  const { body, dueAt, attachments, students } = assignment;
  const now = useSchoolTime();
  return (
    <>
      <CourseworkCard
        record={assignment}
        details={[
          { icon: CalendarCheckIcon, text: `Due ${formatInlineTimestamp(dueAt, now.date)}` },
        ]}
      >
        {body ? <Text selectable>{body}</Text> : null}
        <AttachmentList attachments={attachments} />
      </CourseworkCard>
      <Row gap="sm">
        {SUBMISSION_STATUSES.map((status) => (
          <StatTile
            key={status}
            {...describeSubmissionStatus(status, isTimeReached(dueAt, now))}
            value={students.filter((student) => getSubmissionStatus(student) === status).length}
            isCompact
          />
        ))}
      </Row>
    </>
  );
}

interface SubmissionRowProps {
  assignment: AssignmentResponse;
  student: AssignmentStudentResponse;
}

/** Opens the student's work or, if it is missing, their profile, which links to their guardians. */
function SubmissionRow({ assignment, student }: SubmissionRowProps): ReactNode {
  const { id, fullName, submission } = student;
  const navigation = useNavigation();
  const now = useSchoolTime();
  const isPastDue = isTimeReached(assignment.dueAt, now);
  return (
    <ListRow
      title={fullName}
      leading={<Avatar name={fullName} />}
      onPress={() =>
        submission
          ? navigation.navigate('Submission', { assignmentId: assignment.id, studentId: id })
          : navigation.navigate('Student', { id })
      }
    >
      <Row gap="sm" wraps>
        <Pill {...describeSubmissionStatus(getSubmissionStatus(student), isPastDue)} />
        {submission && (
          <Text variant="detail">
            {formatRelativeDate(parseSchoolTimestamp(submission.submittedAt).date, now.date)}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}

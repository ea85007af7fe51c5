import {
  parseSchoolTimestamp,
  useSchoolTime,
  type AssignmentSummaryResponse,
} from '@chalkline/api-client';
import { useAssignments } from '@chalkline/api-client/assignments';
import { ListRow, ProgressBar, Row, Stack, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactNode } from 'react';

import { CourseworkListScreen } from '../../components/coursework/CourseworkListScreen';
import { useCourseworkFilter } from '../../components/coursework/use-coursework-filter';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatInlineDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';

export function AssignmentsScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  const filter = useCourseworkFilter(useScreenParams<'Assignments'>()?.classId);
  return (
    <CourseworkListScreen
      title="Assignments"
      icon={NotePencilIcon}
      filter={filter}
      query={useAssignments(filter.parameters)}
      getSectionLabel={({ dueAt }) =>
        `Due ${formatInlineDate(parseSchoolTimestamp(dueAt).date, today)}`
      }
      renderRow={(assignment) => <AssignmentRow assignment={assignment} />}
      emptyMessage="Set some work and see who hands it in."
      createLabel="New assignment"
      onCreate={(classId) => navigation.navigate('AssignmentEditor', { classId })}
    />
  );
}

function AssignmentRow({ assignment }: { assignment: AssignmentSummaryResponse }): ReactNode {
  const { id, title, className, subject, dueAt, submissionCount, missingCount } = assignment;
  const navigation = useNavigation();
  const studentCount = submissionCount + missingCount;
  const hue = missingCount === 0 ? 'success' : 'teaching';
  return (
    <ListRow
      title={title}
      detail={joinDetails(className, subject, parseSchoolTimestamp(dueAt).time)}
      leading={<SubjectBlob subject={subject} />}
      onPress={() => navigation.navigate('Assignment', { id })}
    >
      {studentCount > 0 && (
        <Row gap="sm">
          <Stack isFlexible>
            <ProgressBar
              progress={submissionCount / studentCount}
              hue={hue}
              accessibilityLabel="Handed in"
            />
          </Stack>
          <Text variant="label" hue={hue}>{`${submissionCount} of ${studentCount}`}</Text>
        </Row>
      )}
    </ListRow>
  );
}

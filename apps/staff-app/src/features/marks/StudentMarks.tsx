import type {
  EarlierAverageResponse,
  StudentMarkResponse,
  StudentSummaryResponse,
} from '@chalkline/api-client';
import { calculateAverage, useStudentMarks } from '@chalkline/api-client/marks';
import {
  Card,
  ListGroup,
  ListRow,
  SectionLabel,
  Sheet,
  StateCard,
  StatTile,
  Text,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ExamIcon } from 'phosphor-react-native/src/icons/Exam';
import { useState, type ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { formatAverage } from './mark-text';
import { MarkTrend } from './MarkTrend';

export function MarkAverageTile({ student }: { student: StudentSummaryResponse }): ReactNode {
  const marks = useStudentMarks(student).data?.marks ?? [];
  return (
    <StatTile
      isCompact
      hue="teaching"
      label="Average"
      value={formatAverage(calculateAverage(marks))}
    />
  );
}

/** A student's trend and subject averages. A subject opens its marks. */
export function MarksSection({ student }: { student: StudentSummaryResponse }): ReactNode {
  const navigation = useNavigation();
  const query = useStudentMarks(student);
  if (!query.data) {
    return <QueryPlaceholder query={query} subject="the marks" rowCount={3} />;
  }
  const { marks, earlierAverages } = query.data;
  // `pop` returns to a sheet that is already open, which may hold unsaved marks.
  const openSheet = (): void =>
    navigation.navigate('Marks', { classId: student.classId }, { pop: true });
  return (
    <>
      {marks.length > 1 && (
        <Card>
          <MarkTrend marks={marks} />
        </Card>
      )}
      {marks.length > 0 ? (
        <SubjectAverages marks={marks} />
      ) : (
        <StateCard
          icon={ExamIcon}
          hue="teaching"
          title="No marks yet"
          message={`Marks entered for ${student.className} appear here.`}
          action={{ label: 'Enter marks', hue: 'teaching', onPress: openSheet }}
        />
      )}
      {earlierAverages.length > 0 && <EarlierAverages averages={earlierAverages} />}
    </>
  );
}

function SubjectAverages({ marks }: { marks: readonly StudentMarkResponse[] }): ReactNode {
  const [openSubject, setOpenSubject] = useState<string | null>(null);
  const subjects = [...new Set(marks.map(({ subject }) => subject))].sort((left, right) =>
    left.localeCompare(right),
  );
  const listMarks = (subject: string): StudentMarkResponse[] =>
    marks.filter((mark) => mark.subject === subject);
  return (
    <>
      <SectionLabel label="By subject" />
      <ListGroup>
        {subjects.map((subject) => (
          <ListRow
            key={subject}
            title={subject}
            detail={describeMarks(listMarks(subject))}
            leading={<SubjectBlob subject={subject} />}
            onPress={() => setOpenSubject(subject)}
          />
        ))}
      </ListGroup>
      {openSubject !== null && (
        <SubjectSheet
          subject={openSubject}
          marks={listMarks(openSubject)}
          onDismiss={() => setOpenSubject(null)}
        />
      )}
    </>
  );
}

interface SubjectSheetProps {
  subject: string;
  marks: readonly StudentMarkResponse[];
  onDismiss(): void;
}

function SubjectSheet({ subject, marks, onDismiss }: SubjectSheetProps): ReactNode {
  return (
    <Sheet title={subject} message={describeMarks(marks)} onDismiss={onDismiss}>
      {marks.length > 1 && <MarkTrend marks={marks} />}
      <ListGroup>
        {[...marks].reverse().map((mark) => (
          <ListRow
            key={mark.id}
            title={mark.title}
            detail={`${mark.score} out of ${mark.maxScore}`}
            trailing={<AverageText average={calculateAverage([mark])} />}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function EarlierAverages({ averages }: { averages: readonly EarlierAverageResponse[] }): ReactNode {
  return (
    <>
      <SectionLabel label="Earlier classes" />
      <ListGroup>
        {averages.map(({ classId, className, subject, average }) => (
          <ListRow
            key={`${classId}/${subject}`}
            title={subject}
            detail={className}
            leading={<SubjectBlob subject={subject} />}
            trailing={<AverageText average={average} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

function AverageText({ average }: { average: number | null }): ReactNode {
  return (
    <Text variant="rowTitle" hue="teaching">
      {formatAverage(average)}
    </Text>
  );
}

function describeMarks(marks: readonly StudentMarkResponse[]): string {
  return joinDetails(
    `${formatAverage(calculateAverage(marks))} average`,
    formatCount(marks.length, 'mark'),
  );
}

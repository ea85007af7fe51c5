import {
  Avatar,
  Banner,
  BarChart,
  Card,
  ListGroup,
  ListRow,
  Pill,
  Row,
  SegmentedControl,
  Stack,
  StateCard,
  StatTile,
  Text,
  type Option,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import { useState, type ReactNode } from 'react';

import { NoMatchesCard } from '../../../components/NoMatchesCard';
import { useListSearch } from '../../../components/use-list-search';
import { formatCount } from '../../../formatting/counts';
import { QuestionList } from '../QuestionList';
import { describeAttempt } from './attempt-status';
import type { ResultsProps } from './grading';

type Section = 'summary' | 'students' | 'questions';

const SECTION_OPTIONS: readonly Option<Section>[] = [
  { value: 'summary', label: 'Summary' },
  { value: 'students', label: 'Students' },
  { value: 'questions', label: 'Questions' },
];

export function ExamResults({ exam, results }: ResultsProps): ReactNode {
  const navigation = useNavigation();
  const [section, setSection] = useState<Section>('summary');
  return (
    <>
      {exam.assessmentId !== null && (
        <Banner
          hue="success"
          icon={CheckCircleIcon}
          message={`In the marks of ${exam.className}`}
          onPress={() =>
            navigation.navigate('Marks', { classId: exam.classId, subject: exam.subject })
          }
        />
      )}
      <SegmentedControl<Section> options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'summary' && <ResultsSummary results={results} />}
      {section === 'students' && <StudentResults exam={exam} results={results} />}
      {section === 'questions' && (
        <QuestionList questions={exam.questions} statistics={results.questions} />
      )}
    </>
  );
}

function ResultsSummary({
  results: { students, average, distribution },
}: Pick<ResultsProps, 'results'>): ReactNode {
  const endedCount = students.filter(
    ({ attempt }) => attempt && attempt.status !== 'in_progress',
  ).length;
  const gradedCount = students.filter(({ attempt }) => attempt?.status === 'graded').length;
  const bars = distribution.map(({ minPercentage, maxPercentage, studentCount }) => ({
    label: `${minPercentage}–${maxPercentage}`,
    value: studentCount,
    accessibilityLabel: `${minPercentage} to ${maxPercentage}%: ${formatCount(studentCount, 'student')}`,
  }));
  return (
    <>
      <Row gap="sm">
        <StatTile
          isCompact
          hue="transport"
          label="Finished"
          value={`${endedCount}/${students.length}`}
        />
        <StatTile isCompact hue="success" label="Graded" value={gradedCount} />
        <StatTile
          isCompact
          hue="teaching"
          label="Average"
          value={average === null ? '–' : `${average.toFixed(1)}%`}
        />
      </Row>
      {gradedCount > 0 ? (
        <Card>
          <Stack gap="none">
            <Text variant="rowTitle" role="heading">
              Score distribution
            </Text>
            <Text variant="detail">Graded students by percentage</Text>
          </Stack>
          <BarChart bars={bars} hue="teaching" />
        </Card>
      ) : (
        <StateCard
          icon={ChartBarIcon}
          hue="teaching"
          title="No scores yet"
          message={
            endedCount > 0
              ? 'Grade the short answers to see them.'
              : 'Students take the exam in the parent app.'
          }
        />
      )}
    </>
  );
}

function StudentResults({ exam, results: { students } }: ResultsProps): ReactNode {
  const navigation = useNavigation();
  const { matches = [], searchField } = useListSearch({
    items: students,
    label: 'Search students',
    getSearchText: ({ fullName }) => fullName,
  });
  if (students.length === 0) {
    return (
      <StateCard
        icon={StudentIcon}
        hue="people"
        title="No students yet"
        message="This class’s students will be listed here."
      />
    );
  }
  return (
    <>
      {searchField}
      {matches.length === 0 ? (
        <NoMatchesCard />
      ) : (
        <ListGroup>
          {matches.map(({ id, fullName, attempt }) => (
            <ListRow
              key={id}
              title={fullName}
              leading={<Avatar name={fullName} />}
              onPress={
                attempt
                  ? () => navigation.navigate('ExamAttempt', { examId: exam.id, studentId: id })
                  : undefined
              }
            >
              <Row>
                <Pill {...describeAttempt(attempt, exam.totalPoints)} />
              </Row>
            </ListRow>
          ))}
        </ListGroup>
      )}
    </>
  );
}

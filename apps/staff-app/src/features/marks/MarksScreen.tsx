import { refetchActiveQueries } from '@chalkline/api-client';
import { canWriteSubject, listClassSubjects } from '@chalkline/api-client/classes';
import { useRejectedMarks } from '@chalkline/api-client/marks';
import { IconButton, StateCard } from '@chalkline/ui';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { ExamIcon } from 'phosphor-react-native/src/icons/Exam';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useMemo, useState, type ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { calculateColumnAverage } from './column-average';
import { useMarkEntryStore } from './mark-entry.store';
import { formatAverage } from './mark-text';
import { MarkGrid } from './MarkGrid';
import { MarksFooter } from './MarksFooter';
import { MarkSheetLoader, type MarkSheetProps } from './MarkSheetLoader';
import { SubjectPills } from './SubjectPills';

export function MarksScreen(): ReactNode {
  const { classId } = useScreenParams<'Marks'>();
  return <MarkSheetLoader classId={classId} title="Marks" Content={MarkSheet} />;
}

function MarkSheet({ schoolClass, sheet }: MarkSheetProps): ReactNode {
  const navigation = useNavigation();
  const store = useMarkEntryStore(schoolClass.id);
  const rejectedChanges = useRejectedMarks(schoolClass.id).changes;
  const subjects = listClassSubjects(schoolClass, sheet.assessments);
  const [initialSubject] = useState(subjects[0] ?? '');
  const { subject = initialSubject } = useScreenParams<'Marks'>();
  const assessments = useMemo(
    () => sheet.assessments.filter((assessment) => assessment.subject === subject),
    [sheet.assessments, subject],
  );
  const isWritable = canWriteSubject(schoolClass, subject);
  const average = calculateColumnAverage(assessments);

  function selectSubject(selectedSubject: string): void {
    store.getState().activateCell(null);
    navigation.dispatch(CommonActions.setParams({ subject: selectedSubject }));
  }

  function openEditor(): void {
    navigation.navigate('AssessmentEditor', { classId: schoolClass.id, subject });
  }

  return (
    <Screen
      title={joinDetails('Marks', schoolClass.name)}
      subtitle={
        average === null
          ? formatCount(sheet.students.length, 'student')
          : `Class average ${formatAverage(average)}`
      }
      actions={
        isWritable && (
          <IconButton icon={PlusIcon} accessibilityLabel="New assessment" onPress={openEditor} />
        )
      }
      footer={
        <MarksFooter
          store={store}
          schoolClass={schoolClass}
          sheet={sheet}
          rejectedCount={rejectedChanges.length}
          isWritable={isWritable}
          onSelectSubject={selectSubject}
        />
      }
    >
      <SubjectPills subjects={subjects} selectedSubject={subject} onSelect={selectSubject} />
      {assessments.length > 0 ? (
        <MarkGrid
          key={subject}
          store={store}
          students={sheet.students}
          assessments={assessments}
          rejectedChanges={rejectedChanges}
          isWritable={isWritable}
        />
      ) : (
        <ScrollContent onRefresh={refetchActiveQueries}>
          <StateCard
            icon={ExamIcon}
            hue="teaching"
            title="No assessments yet"
            message={
              isWritable
                ? 'Add a test, quiz or project, then enter its marks.'
                : 'Marks appear here once this subject’s teacher adds them.'
            }
            action={
              isWritable
                ? {
                    label: 'Add an assessment',
                    icon: PlusIcon,
                    hue: 'teaching',
                    onPress: openEditor,
                  }
                : undefined
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

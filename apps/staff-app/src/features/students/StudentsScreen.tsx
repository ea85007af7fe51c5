import { useHasRole } from '@chalkline/api-client';
import { useStudents } from '@chalkline/api-client/students';
import { IconButton, SearchField, SegmentedControl, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import { useState, type ReactNode } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { NoMatchesCard } from '../../components/NoMatchesCard';
import { Screen } from '../../components/Screen';
import { StudentRow } from '../../components/StudentRow';
import { useDebouncedSearch } from '../../components/use-debounced-search';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';

const STATUS_OPTIONS = [
  { value: 'enrolled', label: 'Enrolled' },
  { value: 'withdrawn', label: 'Withdrawn' },
];

export function StudentsScreen(): ReactNode {
  const navigation = useNavigation();
  const focusesSearch = useScreenParams<'Students'>()?.focusesSearch;
  const isAdmin = useHasRole('admin');
  const canReadAllStudents = useHasRole('officer', 'admin');
  const [status, setStatus] = useState('enrolled');
  const isActive = status === 'enrolled';
  const { search, fieldProps } = useDebouncedSearch();
  const query = useStudents({ search, isActive });
  const openEditor = isAdmin ? () => navigation.navigate('StudentEditor') : undefined;

  return (
    <Screen
      title="Students"
      subtitle={canReadAllStudents ? 'The whole school' : 'In your classes'}
      actions={
        openEditor && (
          <IconButton icon={PlusIcon} accessibilityLabel="New student" onPress={openEditor} />
        )
      }
    >
      <GroupedList
        query={query}
        subject="the students"
        header={
          <>
            {isAdmin && (
              <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            )}
            <SearchField label="Search by name or ID" autoFocus={focusesSearch} {...fieldProps} />
          </>
        }
        renderRow={(student) => (
          <StudentRow
            student={student}
            detail={joinDetails(student.className, student.routeName)}
          />
        )}
        emptyState={
          search ? <NoMatchesCard /> : <NoStudentsCard isActive={isActive} onCreate={openEditor} />
        }
      />
    </Screen>
  );
}

function NoStudentsCard({
  isActive,
  onCreate,
}: {
  isActive: boolean;
  onCreate?(): void;
}): ReactNode {
  if (!isActive) {
    return (
      <StateCard
        icon={ArchiveIcon}
        hue="neutral"
        title="Nobody is withdrawn"
        message="Students who leave are kept here with their records."
      />
    );
  }
  return (
    <StateCard
      icon={StudentIcon}
      hue="people"
      title="No students yet"
      message={
        onCreate
          ? 'Add your school’s first student.'
          : 'Your administrator adds students to a class.'
      }
      action={
        onCreate && { label: 'Add a student', icon: PlusIcon, hue: 'people', onPress: onCreate }
      }
    />
  );
}

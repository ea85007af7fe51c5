import { useAccount, useHasRole, type ClassResponse } from '@chalkline/api-client';
import { useClasses } from '@chalkline/api-client/classes';
import { IconBlob, IconButton, ListRow, SegmentedControl, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';

import { NoClassesCard } from '../../components/NoClassesCard';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';

const STATUS_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'archived', label: 'Archived' },
];

export function ClassesScreen(): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const [status, setStatus] = useState('current');
  const isArchived = status === 'archived';
  const query = useClasses({ isArchived });

  return (
    <Screen
      title="Classes"
      subtitle={query.data && formatCount(query.data.length, 'class', 'classes')}
      actions={
        <>
          <IconButton
            icon={MagnifyingGlassIcon}
            accessibilityLabel="Find a student"
            onPress={() => navigation.navigate('Students')}
          />
          {isAdmin && (
            <IconButton
              icon={PlusIcon}
              accessibilityLabel="New class"
              onPress={() => navigation.navigate('ClassEditor')}
            />
          )}
        </>
      }
    >
      <SearchableList
        query={query}
        subject="the classes"
        searchLabel="Search classes"
        getSearchText={({ name, homeroomTeacherName }) => `${name} ${homeroomTeacherName}`}
        header={
          isAdmin && (
            <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          )
        }
        renderRow={(schoolClass) => <ClassRow schoolClass={schoolClass} />}
        emptyState={
          isArchived ? (
            <StateCard
              icon={ArchiveIcon}
              hue="neutral"
              title="No archived classes"
              message="At the end of a year, move a class’s students and archive it."
            />
          ) : (
            <NoClassesCard />
          )
        }
      />
    </Screen>
  );
}

function ClassRow({ schoolClass }: { schoolClass: ClassResponse }): ReactNode {
  const navigation = useNavigation();
  const isHomeroom = useAccount().user.id === schoolClass.homeroomTeacherId;
  const ownSubjects = schoolClass.canWriteAllSubjects ? [] : schoolClass.writableSubjects;
  const relationText = isHomeroom
    ? 'Your homeroom'
    : ownSubjects.join(', ') || schoolClass.homeroomTeacherName;
  return (
    <ListRow
      title={schoolClass.name}
      detail={joinDetails(formatCount(schoolClass.studentCount, 'student'), relationText)}
      leading={
        <IconBlob
          icon={isHomeroom ? HouseLineIcon : ChalkboardTeacherIcon}
          hue={isHomeroom ? 'people' : 'teaching'}
        />
      }
      onPress={() => navigation.navigate('Class', { id: schoolClass.id })}
    />
  );
}

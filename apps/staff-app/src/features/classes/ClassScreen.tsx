import { useHasRole, type ClassResponse } from '@chalkline/api-client';
import { useClass } from '@chalkline/api-client/classes';
import { IconButton, ShortcutGrid, ShortcutTile, StateCard } from '@chalkline/ui';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import type { ReactNode } from 'react';

import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { StudentRow } from '../../components/StudentRow';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { usePermittedScreens } from '../../navigation/permitted-screens';
import { useScreenParams } from '../../navigation/screen-definition';
import { CLASS_SHORTCUTS } from './class-shortcuts';

export function ClassScreen(): ReactNode {
  const { id } = useScreenParams<'Class'>();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const query = useClass(id);

  return (
    <RecordLoader query={query} title="Class" subject="the class">
      {(schoolClass) => (
        <Screen
          title={schoolClass.name}
          subtitle={joinDetails(
            formatCount(schoolClass.studentCount, 'student'),
            schoolClass.homeroomTeacherName,
          )}
          actions={
            isAdmin && (
              <IconButton
                icon={PencilSimpleIcon}
                accessibilityLabel="Edit class"
                onPress={() => navigation.navigate('ClassEditor', { id })}
              />
            )
          }
        >
          <SearchableList
            query={{ data: schoolClass.students, error: query.error, refetch: query.refetch }}
            subject="the students"
            searchLabel="Search this class"
            getSearchText={({ fullName }) => fullName}
            header={<Shortcuts schoolClass={schoolClass} />}
            renderRow={(student) => (
              <StudentRow
                student={student}
                detail={joinDetails(student.routeName, student.stopName)}
              />
            )}
            emptyState={<EmptyRosterCard schoolClass={schoolClass} />}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}

function Shortcuts({ schoolClass }: { schoolClass: ClassResponse }): ReactNode {
  const navigation = useNavigation();
  const permittedNames = usePermittedScreens().map(({ name }) => name);
  const shortcuts = CLASS_SHORTCUTS.filter(
    ({ screenName, isVisible }) =>
      permittedNames.includes(screenName) && (isVisible?.(schoolClass) ?? true),
  );
  return (
    <ShortcutGrid>
      {shortcuts.map(({ screenName, title, icon, hue }) => (
        <ShortcutTile
          key={screenName}
          title={title}
          icon={icon}
          hue={hue}
          onPress={() =>
            navigation.dispatch(CommonActions.navigate(screenName, { classId: schoolClass.id }))
          }
        />
      ))}
    </ShortcutGrid>
  );
}

function EmptyRosterCard({ schoolClass }: { schoolClass: ClassResponse }): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  if (schoolClass.isArchived) {
    return (
      <StateCard
        icon={ArchiveIcon}
        hue="neutral"
        title="This class is archived"
        message="Its past records are kept."
      />
    );
  }
  const openEditor = (): void => navigation.navigate('StudentEditor', { classId: schoolClass.id });
  return (
    <StateCard
      icon={StudentIcon}
      hue="people"
      title="No students yet"
      message={
        isAdmin
          ? 'Add the first student of this class.'
          : 'Your administrator adds students to a class.'
      }
      action={
        isAdmin
          ? { label: 'Add a student', icon: PlusIcon, hue: 'people', onPress: openEditor }
          : undefined
      }
    />
  );
}

import { useManagedCourse, useStaffProgress } from '@chalkline/api-client/learning';
import { Avatar, IconButton, ListRow, Pill } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';

import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { SearchableList } from '../../../components/SearchableList';
import { useScreenParams } from '../../../navigation/screen-definition';
import { useUnavailableRedirect } from '../../../navigation/use-unavailable-redirect';
import { formatCourseProgress, hasStartedCourse } from '../course-progress';

export function StaffProgressScreen(): ReactNode {
  const navigation = useNavigation();
  const { id } = useScreenParams<'StaffProgress'>();
  const courseQuery = useManagedCourse(id);
  const progressQuery = useStaffProgress(id);
  useUnavailableRedirect(courseQuery.error);

  return (
    <Screen
      title="Staff progress"
      subtitle={courseQuery.data?.title}
      actions={
        <IconButton
          icon={PencilSimpleIcon}
          accessibilityLabel="Edit course"
          onPress={() => navigation.navigate('CourseEditor', { id })}
        />
      }
    >
      <QueryContent query={courseQuery} subject="this course">
        {({ lessons }) => (
          <SearchableList
            query={progressQuery}
            subject="staff progress"
            searchLabel="Search staff"
            getSearchText={({ displayName }) => displayName}
            renderRow={({ displayName, progress }) => (
              <ListRow
                title={displayName}
                detail={
                  hasStartedCourse(progress)
                    ? formatCourseProgress(progress, lessons.length)
                    : 'Not started'
                }
                leading={<Avatar name={displayName} />}
                trailing={
                  progress.completedAt !== null && (
                    <Pill hue="success" icon={CheckIcon} label="Done" />
                  )
                }
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

import { useManagedCourses } from '@chalkline/api-client/learning';
import { Button, IconBlob, IconButton, ListRow, Pill } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { SearchableList } from '../../../components/SearchableList';
import { formatCount } from '../../../formatting/counts';
import { joinDetails } from '../../../formatting/details';
import { NoCoursesCard } from '../NoCoursesCard';

export function ManagedCoursesScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Staff courses"
      actions={
        <IconButton
          icon={PlusIcon}
          accessibilityLabel="Add course"
          onPress={() => navigation.navigate('CourseEditor', {})}
        />
      }
      footer={
        <Button
          label="Award a certificate"
          icon={CertificateIcon}
          variant="tonal"
          hue="teaching"
          onPress={() => navigation.navigate('AwardCertificate')}
        />
      }
    >
      <SearchableList
        query={useManagedCourses()}
        subject="the courses"
        searchLabel="Search courses"
        getSearchText={({ title }) => title}
        renderRow={({ id, title, lessonCount, completionCount, isPublished }) => (
          <ListRow
            title={title}
            detail={joinDetails(formatCount(lessonCount, 'lesson'), `${completionCount} completed`)}
            leading={
              <IconBlob icon={BookOpenTextIcon} hue={isPublished ? 'teaching' : 'neutral'} />
            }
            trailing={isPublished ? undefined : <Pill hue="neutral" label="Draft" />}
            onPress={() =>
              navigation.navigate(isPublished ? 'StaffProgress' : 'CourseEditor', { id })
            }
          />
        )}
        emptyState={<NoCoursesCard />}
      />
    </Screen>
  );
}

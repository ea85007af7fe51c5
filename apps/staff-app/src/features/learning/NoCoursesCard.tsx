import { useHasRole } from '@chalkline/api-client';
import { StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';

export function NoCoursesCard(): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const createAction = {
    label: 'New course',
    icon: PlusIcon,
    onPress: () => navigation.navigate('CourseEditor', {}),
  };
  return (
    <StateCard
      icon={GraduationCapIcon}
      hue="teaching"
      title="No courses yet"
      message={
        isAdmin ? 'Publish a short course for your staff.' : 'We’ll tell you when one is published.'
      }
      action={isAdmin ? createAction : undefined}
    />
  );
}

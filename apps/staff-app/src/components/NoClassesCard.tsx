import { useHasRole } from '@chalkline/api-client';
import { StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';

/** The empty state of a screen that needs a class. An admin can create one from it. */
export function NoClassesCard(): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  return (
    <StateCard
      icon={ChalkboardTeacherIcon}
      hue="teaching"
      title="No classes yet"
      message={
        isAdmin
          ? 'Students and lessons belong to a class.'
          : 'Ask your administrator to set up your classes.'
      }
      action={
        isAdmin
          ? {
              label: 'Create a class',
              icon: PlusIcon,
              hue: 'teaching',
              onPress: () => navigation.navigate('ClassEditor'),
            }
          : undefined
      }
    />
  );
}

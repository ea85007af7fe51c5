import { useHasRole } from '@chalkline/api-client';
import { StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import type { ReactNode } from 'react';

/** What a free school sees in place of a Plus feature. `featureName` is plural: "Exams". */
export function LockedCard({ featureName }: { featureName?: string }): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  return (
    <StateCard
      icon={LockKeyIcon}
      hue="teaching"
      title={featureName ? `${featureName} are part of Plus` : 'This is part of Plus'}
      message={isAdmin ? 'Your school is on the free plan.' : 'Ask your administrator'}
      action={
        isAdmin
          ? {
              label: 'See Plus',
              hue: 'teaching',
              onPress: () => navigation.navigate('Subscription'),
            }
          : undefined
      }
    />
  );
}

import { StateCard } from '@chalkline/ui';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';

export function NoColleaguesCard(): ReactNode {
  return (
    <StateCard
      icon={UsersThreeIcon}
      hue="chat"
      title="Nobody else to choose"
      message="An administrator can add more staff."
    />
  );
}

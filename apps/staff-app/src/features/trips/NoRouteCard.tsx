import { StateCard } from '@chalkline/ui';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import type { ReactNode } from 'react';

export function NoRouteCard(): ReactNode {
  return (
    <StateCard
      icon={BusIcon}
      hue="transport"
      title="No route assigned today"
      message="If you expected one, ask your administrator."
    />
  );
}

import { refreshAccount, useAccount } from '@chalkline/api-client';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';

import { LockedCard } from './LockedCard';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

export function useHasPlus(): boolean {
  return useAccount().school.plan === 'plus';
}

/** The body of a screen that needs Plus: `children`, or the locked card for a free school. */
export function PlusGate({
  featureName,
  children,
}: PropsWithChildren<{ featureName: string }>): ReactNode {
  if (useHasPlus()) {
    return children;
  }
  return (
    <ScrollContent onRefresh={() => Promise.allSettled([refreshAccount()])}>
      <LockedCard featureName={featureName} />
    </ScrollContent>
  );
}

/** Wraps the `component` of a `ScreenDefinition`, so that a deep link is locked too. */
export function requirePlus(PlusScreen: ComponentType, featureName: string): ComponentType {
  return function GatedScreen(): ReactNode {
    return useHasPlus() ? (
      <PlusScreen />
    ) : (
      <Screen title={featureName}>
        <PlusGate featureName={featureName} />
      </Screen>
    );
  };
}

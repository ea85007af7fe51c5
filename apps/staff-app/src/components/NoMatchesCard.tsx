import { StateCard } from '@chalkline/ui';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';

/** The empty state of a list whose search found nothing. */
export function NoMatchesCard(): ReactNode {
  return (
    <StateCard
      icon={MagnifyingGlassIcon}
      hue="neutral"
      title="No matches"
      message="Check the spelling, or try fewer letters."
    />
  );
}

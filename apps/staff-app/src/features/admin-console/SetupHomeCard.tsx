import { useSchoolSummary } from '@chalkline/api-client/schools';
import { SectionLabel } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { joinDetails } from '../../formatting/details';
import { formatSetupProgress, isSetupComplete, listSetupSteps } from './setup-steps';
import { SetupHero } from './SetupHero';
import { SetupStepList } from './SetupStepList';

/** A new school's remaining steps. Renders nothing once the required ones are done. */
export function SetupHomeCard(): ReactNode {
  const summary = useSchoolSummary().data;
  const steps = summary ? listSetupSteps(summary) : [];
  if (isSetupComplete(steps)) {
    return null;
  }
  // A lesson or a route can bring Home's one hero.
  const hasHero = summary?.slotCount === 0 && summary.routeCount === 0;
  return (
    <>
      {hasHero ? (
        <SetupHero steps={steps} />
      ) : (
        <SectionLabel label={joinDetails('Get started', formatSetupProgress(steps))} />
      )}
      <SetupStepList steps={steps.filter(({ isDone }) => !isDone)} />
    </>
  );
}

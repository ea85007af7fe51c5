import type { SchoolSummaryResponse } from '@chalkline/api-client';
import { SectionLabel } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { isSetupComplete, listSetupSteps } from './setup-steps';
import { SetupHero } from './SetupHero';
import { SetupStepList } from './SetupStepList';

/** The first steps of a new school. Renders nothing once the required ones are done. */
export function SetupChecklist({ summary }: { summary: SchoolSummaryResponse }): ReactNode {
  const steps = listSetupSteps(summary);
  if (isSetupComplete(steps)) {
    return null;
  }
  return (
    <>
      <SetupHero steps={steps} />
      <SetupStepList steps={steps} />
      <SectionLabel label="Manage" />
    </>
  );
}

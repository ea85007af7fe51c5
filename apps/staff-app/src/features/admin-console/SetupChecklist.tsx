import type { SchoolSummaryResponse } from '@chalkline/api-client';
import { brandColors, Hero, Pill, SectionLabel, Stack, Text } from '@chalkline/ui';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';

import { formatSetupProgress, isSetupComplete, listSetupSteps } from './setup-steps';
import { SetupStepList } from './SetupStepList';

/** The first steps of a new school. Renders nothing once the required ones are done. */
export function SetupChecklist({ summary }: { summary: SchoolSummaryResponse }): ReactNode {
  const steps = listSetupSteps(summary);
  if (isSetupComplete(steps)) {
    return null;
  }

  return (
    <>
      <Hero>
        <Stack gap="xs" align="flex-start">
          <Pill hue="hero" icon={ListChecksIcon} label={formatSetupProgress(steps)} />
          <Text variant="title" role="heading" color={brandColors.onHero}>
            Set up your school
          </Text>
          <Text color={brandColors.onHero}>
            A few steps, and your staff can start their day here.
          </Text>
        </Stack>
      </Hero>
      <SetupStepList steps={steps} />
      <SectionLabel label="Manage" />
    </>
  );
}

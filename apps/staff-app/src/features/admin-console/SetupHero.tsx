import { brandColors, Hero, Pill, Stack, Text } from '@chalkline/ui';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';

import { formatSetupProgress, type SetupStep } from './setup-steps';

export function SetupHero({ steps }: { steps: readonly SetupStep[] }): ReactNode {
  return (
    <Hero>
      <Stack gap="xs" align="flex-start">
        <Pill hue="hero" icon={ListChecksIcon} label={formatSetupProgress(steps)} />
        <Text variant="title" role="heading" color={brandColors.onHero}>
          Set up your school
        </Text>
        <Text color={brandColors.onHero}>A few steps, and your staff can start.</Text>
      </Stack>
    </Hero>
  );
}

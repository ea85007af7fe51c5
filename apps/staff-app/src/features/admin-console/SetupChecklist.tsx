import type { SchoolSummaryResponse } from '@chalkline/api-client';
import {
  brandColors,
  Hero,
  IconBlob,
  ListGroup,
  ListRow,
  Pill,
  SectionLabel,
  Stack,
  Text,
} from '@chalkline/ui';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';

import { findNextStep, listSetupSteps } from './setup-steps';

/** The first steps of a new school. Renders nothing once the required ones are done. */
export function SetupChecklist({ summary }: { summary: SchoolSummaryResponse }): ReactNode {
  const navigation = useNavigation();
  const steps = listSetupSteps(summary);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (!findNextStep(steps)) {
    return null;
  }

  return (
    <>
      <Hero>
        <Stack gap="xs" align="flex-start">
          <Pill hue="hero" icon={ListChecksIcon} label={`${doneCount} of ${steps.length} done`} />
          <Text variant="title" role="heading" color={brandColors.onHero}>
            Set up your school
          </Text>
          <Text color={brandColors.onHero}>
            A few steps, and your staff can start their day here.
          </Text>
        </Stack>
      </Hero>
      <ListGroup>
        {steps.map(({ title, detail, icon, screenName, isDone }) => (
          <ListRow
            key={title}
            title={title}
            detail={isDone ? 'Done' : detail}
            leading={
              <IconBlob
                icon={isDone ? CheckCircleIcon : icon}
                hue={isDone ? 'success' : 'primary'}
              />
            }
            onPress={() => navigation.dispatch(CommonActions.navigate(screenName))}
          />
        ))}
      </ListGroup>
      <SectionLabel label="Manage" />
    </>
  );
}

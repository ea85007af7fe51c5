import { useSchoolSummary } from '@chalkline/api-client/schools';
import { IconBlob, ListGroup, ListRow, SectionLabel } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { findNextStep, listSetupSteps } from './setup-steps';

/** Leads the admin of a new school to the checklist. Renders nothing once the school is set up. */
export function SetupHomeCard(): ReactNode {
  const navigation = useNavigation();
  const summary = useSchoolSummary().data;
  const nextStep = summary && findNextStep(listSetupSteps(summary));
  if (!nextStep) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Get started" />
      <ListGroup>
        <ListRow
          title="Finish setting up your school"
          detail={`Next: ${nextStep.title.toLowerCase()}`}
          leading={<IconBlob icon={nextStep.icon} hue="primary" />}
          onPress={() => navigation.navigate('AdminConsole')}
        />
      </ListGroup>
    </>
  );
}

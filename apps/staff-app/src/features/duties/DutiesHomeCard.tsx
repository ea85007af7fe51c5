import { useDuties } from '@chalkline/api-client/duties';
import { ListGroup, SectionLabel } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { DutyRow } from './DutyRow';

export function DutiesHomeCard(): ReactNode {
  const duties = useDuties({ period: 'today', ownOnly: true }).data;
  if (!duties?.length) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Your duties today" />
      <ListGroup>
        {duties.map((duty) => (
          <DutyRow key={duty.id} duty={duty} />
        ))}
      </ListGroup>
    </>
  );
}

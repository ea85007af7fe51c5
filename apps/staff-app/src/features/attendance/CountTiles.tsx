import type { AttendanceCounts } from '@chalkline/api-client';
import { Row, StatTile } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { STATUS_STYLES, STATUSES } from './attendance-text';

export function CountTiles({ counts }: { counts: AttendanceCounts }): ReactNode {
  return (
    <Row gap="sm">
      {STATUSES.map((status) => (
        <StatTile
          key={status}
          isCompact
          value={counts[status]}
          label={STATUS_STYLES[status].label}
          hue={STATUS_STYLES[status].hue}
        />
      ))}
    </Row>
  );
}

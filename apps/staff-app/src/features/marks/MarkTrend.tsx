import type { StudentMarkResponse } from '@chalkline/api-client';
import { calculateAverage } from '@chalkline/api-client/marks';
import { Pill, Row, Stack, Text, TrendChart } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { formatAverage } from './mark-text';

const MAX_POINT_COUNT = 12;

/** Charts the newest of `marks`, which are at least two and oldest first. */
export function MarkTrend({ marks }: { marks: readonly StudentMarkResponse[] }): ReactNode {
  const chartedMarks = marks.slice(-MAX_POINT_COUNT);
  const percentages = chartedMarks.map((mark) => calculateAverage([mark]) ?? 0);
  const percentageTexts = percentages.map((percentage) => formatAverage(percentage));
  return (
    <Stack gap="sm">
      <Row>
        <Stack isFlexible>
          <Text variant="rowTitle">{`Last ${chartedMarks.length} marks`}</Text>
        </Stack>
        <Pill hue="teaching" label={`Latest ${percentageTexts.at(-1)}`} />
      </Row>
      <TrendChart
        hue="teaching"
        percentages={percentages}
        accessibilityLabel={`Marks, oldest first: ${percentageTexts.join(', ')}`}
      />
      <Row align="flex-start">
        <Stack isFlexible>
          <Text variant="detail">{chartedMarks[0]?.title}</Text>
        </Stack>
        <Stack isFlexible>
          <Text variant="detail" align="right">
            {chartedMarks.at(-1)?.title}
          </Text>
        </Stack>
      </Row>
    </Stack>
  );
}

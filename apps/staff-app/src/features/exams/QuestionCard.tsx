import { Card, Pill, Row, Stack, Text } from '@chalkline/ui';
import type { PropsWithChildren, ReactNode } from 'react';

import type { StatusPill } from '../../components/coursework/coursework';
import { formatCount } from '../../formatting/counts';

interface QuestionCardProps extends PropsWithChildren {
  index: number;
  question: { text: string; points: number };
  /** Defaults to the question's points. */
  status?: StatusPill;
}

/** A numbered question, above its answers. */
export function QuestionCard({ index, question, status, children }: QuestionCardProps): ReactNode {
  return (
    <Card>
      <Row gap="sm">
        <Stack isFlexible>
          <Text variant="caption" hue="teaching" role="heading">{`Question ${index + 1}`}</Text>
        </Stack>
        <Pill {...(status ?? { label: formatCount(question.points, 'point'), hue: 'neutral' })} />
      </Row>
      <Text variant="rowTitle">{question.text}</Text>
      {children}
    </Card>
  );
}

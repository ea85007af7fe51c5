import { Row, Stack, Text, useTheme, type Hue, type Icon } from '@chalkline/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';

import { joinDetails } from '../../formatting/details';

type OptionState = 'correct' | 'incorrect' | 'neutral';

const APPEARANCES: Record<OptionState, { icon: Icon; hue: Hue; description?: string }> = {
  correct: { icon: CheckCircleIcon, hue: 'success', description: 'Correct' },
  incorrect: { icon: XCircleIcon, hue: 'error', description: 'Wrong' },
  neutral: { icon: CircleIcon, hue: 'neutral' },
};

interface OptionRowProps {
  label: string;
  state: OptionState;
  detail?: string;
}

/** A read-only option of a multiple-choice question. */
export function OptionRow({ label, state, detail }: OptionRowProps): ReactNode {
  const { icon: StateIcon, hue, description } = APPEARANCES[state];
  const { color } = useTheme().hues[hue];
  return (
    <Row gap="sm" accessible aria-label={joinDetails(label, description, detail)}>
      <StateIcon size={22} color={color} weight={state === 'neutral' ? 'regular' : 'fill'} />
      <Stack isFlexible>
        <Text hue={hue}>{label}</Text>
      </Stack>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { brandColors } from '../theme/colors';

/** Chalkline's mark, for use on the hero gradient: a chalk line bent into a C, with two stops. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M74 26A33 33 0 1 0 74 74"
        fill="none"
        stroke={brandColors.onHero}
        strokeWidth={11}
        strokeLinecap="round"
      />
      <Circle cx={74} cy={26} r={10} fill={brandColors.accent} />
      <Circle cx={74} cy={74} r={10} fill={brandColors.accent} />
    </Svg>
  );
}

import { brandColors } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

/** Short chalk strokes scattered over a hero. */
export function Confetti(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 300"
        preserveAspectRatio="xMidYMin slice"
        strokeWidth={6}
        strokeLinecap="round"
      >
        <Path
          d="M48 42l10 9M84 118l-13 4M302 38l-9 11M284 132l13 5M104 22l2 10M326 92h.1M30 150h.1"
          stroke={brandColors.accent}
        />
        <Path
          d="M28 92l13 2M92 72l8 6M262 76l9-7M252 20l-3 10M322 168l9 8M62 184l-9 8M290 194h.1"
          stroke={brandColors.onHero}
          opacity={0.7}
        />
      </Svg>
    </View>
  );
}

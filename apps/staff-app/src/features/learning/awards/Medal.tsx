import { brandColors, useTheme, type Icon } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { MEDAL_ARTWORK } from './medal-artwork';

interface MedalProps {
  icon: Icon;
  size: number;
  /** A medal that is not earned is grey. */
  isEarned?: boolean;
}

/** A rosette with ribbons: the artwork of badges and of the certificate's seal. */
export function Medal({ icon: IconComponent, size, isEarned = true }: MedalProps): ReactNode {
  const { palette } = useTheme();
  const { center, discRadius, ribbonPath, rosettePath } = MEDAL_ARTWORK;
  const colors = isEarned
    ? {
        ribbon: brandColors.ribbon,
        rosette: brandColors.accent,
        disc: brandColors.onAccent,
        icon: brandColors.accent,
      }
    : {
        ribbon: palette.border,
        rosette: palette.border,
        disc: palette.surface,
        icon: palette.inputBorder,
      };

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={ribbonPath} fill={colors.ribbon} />
        <Path d={rosettePath} fill={colors.rosette} />
        <Circle
          cx={center.x}
          cy={center.y}
          r={discRadius + 4}
          fill="none"
          stroke={colors.disc}
          strokeDasharray="1 3"
          strokeLinecap="round"
        />
        <Circle cx={center.x} cy={center.y} r={discRadius} fill={colors.disc} />
      </Svg>
      <View style={[styles.icon, { height: `${2 * center.y}%` }]}>
        <IconComponent size={size * 0.32} color={colors.icon} weight="duotone" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
});

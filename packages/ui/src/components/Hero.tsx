import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { brandColors } from '../theme/colors';
import { radius } from '../theme/spacing';
import { Stack, type StackProps } from './Stack';

/** The gradient card that leads a screen. Its text takes `brandColors.onHero`. */
export function Hero({ children, style, ...props }: StackProps): ReactNode {
  const gradientId = useId();
  return (
    <Stack {...props} style={[styles.hero, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              {brandColors.heroGradient.map((color, index) => (
                <Stop key={color} offset={index / 2} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.circle} />
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: 20,
    borderRadius: radius.hero,
    backgroundColor: brandColors.heroGradient[1],
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    right: -70,
    bottom: -120,
    width: 180,
    height: 180,
    borderRadius: radius.full,
    backgroundColor: brandColors.heroOverlay,
  },
});

import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

const PULSE_DURATION_MS = 800;

/** Pulsing placeholder rows, shown until a screen's first data arrives. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const fill = { backgroundColor: useTheme().palette.border };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.circle, fill]} />
            <Stack gap="sm" isFlexible>
              <View style={[styles.titleLine, fill]} />
              <View style={[styles.detailLine, fill]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  circle: { width: 40, height: 40, borderRadius: radius.full },
  titleLine: { width: '65%', height: 12, borderRadius: radius.full },
  detailLine: { width: '40%', height: 8, borderRadius: radius.full },
});

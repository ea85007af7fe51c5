import { radius, useTheme } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** In percent. */
  levels: readonly number[];
  /** The fraction of the bars that is highlighted. */
  progress: number;
}

export function Waveform({ levels, progress }: WaveformProps): ReactNode {
  const { palette, hues } = useTheme();
  return (
    <View style={styles.waveform}>
      {levels.map((level, index) => {
        const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * level) / 100;
        const isHighlighted = index < progress * levels.length;
        const backgroundColor = isHighlighted ? hues.primary.color : palette.inputBorder;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: 'row', alignItems: 'center', gap: 2, height: MAX_BAR_HEIGHT },
  bar: { flex: 1, borderRadius: radius.full },
});

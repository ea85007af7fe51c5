import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { useIsNarrow } from '../theme/use-is-narrow';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Switches between two to four views of a screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { palette, dark: isDark } = useTheme();
  const [trackColor, selectedColor] = isDark
    ? [palette.surface, palette.border]
    : [palette.border, palette.surface];
  const textVariant = useIsNarrow() && options.length > 3 ? 'label' : 'button';
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: trackColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}
          >
            <Text variant={textVariant} hue={isSelected ? undefined : 'neutral'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: targetSize.small,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 2,
  },
});

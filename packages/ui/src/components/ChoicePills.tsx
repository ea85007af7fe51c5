import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Hue } from '../theme/colors';
import { radius, spacing, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import type { Option } from './option';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoicePillsProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onPress(value: Value): void;
  /** `checkbox` if several values can be selected. */
  role?: 'radio' | 'checkbox';
  hue?: Hue;
}

/** A wrapping row of choices. */
export function ChoicePills<Value extends string | number>({
  options,
  selectedValues,
  onPress,
  role = 'radio',
  hue = 'primary',
}: ChoicePillsProps<Value>): ReactNode {
  const { palette, hues } = useTheme();
  const { fill, onFill } = hues[hue];
  return (
    <Row gap="sm" wraps>
      {options.map(({ value, label }) => {
        const isSelected = selectedValues.includes(value);
        const colors = isSelected
          ? { backgroundColor: fill, borderColor: fill }
          : { backgroundColor: palette.surface, borderColor: palette.border };
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(value)}
            style={[styles.pill, colors]}
          >
            {isSelected && <CheckIcon size={14} color={onFill} weight="bold" />}
            <Text variant="button" color={isSelected ? onFill : palette.text} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: targetSize.small,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});

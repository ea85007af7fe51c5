import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Icon } from '../icons/icon-types';
import { brandColors, type Hue, type HueColors } from '../theme/colors';
import { radius, spacing, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'heroPrimary' | 'heroSecondary';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  hue?: Hue;
  size?: keyof typeof targetSize;
  icon?: Icon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Needed when `label` alone is ambiguous, as in a list row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled button. Unlike Paper's, its label wraps when the text is enlarged. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  hue = 'primary',
  size = 'regular',
  icon: IconComponent,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { hues } = useTheme();
  const [backgroundColor, color] = isDisabled
    ? getButtonColors(variant === 'text' ? 'text' : 'tonal', hues.neutral)
    : getButtonColors(variant, hues[hue]);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, minHeight: targetSize[size] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {IconComponent && !isLoading && <IconComponent size={18} color={color} weight="bold" />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function getButtonColors(
  variant: ButtonVariant,
  hue: HueColors,
): [background: string, text: string] {
  switch (variant) {
    case 'filled':
      return [hue.fill, hue.onFill];
    case 'tonal':
      return [hue.tint, hue.color];
    case 'text':
      return ['transparent', hue.color];
    case 'heroPrimary':
      return [brandColors.accent, brandColors.onAccent];
    case 'heroSecondary':
      return [brandColors.heroControl, brandColors.onHero];
  }
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.7 },
  label: { flexShrink: 1 },
});

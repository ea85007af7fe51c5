import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '../icons/icon-types';
import { radius, spacing, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** The chosen value in the user's words, if there is one. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: Icon;
  onPress(): void;
}

/** A labelled field that shows a chosen value and opens its picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon: IconComponent = CaretDownIcon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { palette, hues } = useTheme();
  const borderColor = fieldProps.errorMessage ? hues.error.color : palette.inputBorder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}
      >
        <Text hue={valueText ? undefined : 'neutral'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <IconComponent size={18} color={palette.secondaryText} weight="bold" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: targetSize.regular + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  value: { flex: 1, fontSize: 16 },
});

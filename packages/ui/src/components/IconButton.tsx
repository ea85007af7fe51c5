import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '../icons/icon-types';
import { radius, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A round button that shows only an icon. */
export function IconButton({
  icon: IconComponent,
  accessibilityLabel,
  onPress,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { palette } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette.surface, borderColor: palette.border },
        isDisabled && styles.disabled,
      ]}
    >
      <IconComponent size={20} color={palette.text} weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: targetSize.small,
    height: targetSize.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.4 },
});

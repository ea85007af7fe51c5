import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '../icons/icon-types';
import type { Hue } from '../theme/colors';
import { radius, spacing, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  hue: Hue;
  icon: Icon;
  onPress?(): void;
}

/** A tinted strip that reports a lasting condition. */
export function Banner({ message, hue, icon: IconComponent, onPress }: BannerProps): ReactNode {
  const { color, tint } = useTheme().hues[hue];
  const style = [styles.banner, { backgroundColor: tint }];
  const content = (
    <>
      <IconComponent size={22} color={color} weight="duotone" />
      <Text variant="detail" hue={hue} style={styles.message}>
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-live="polite" onPress={() => onPress()} style={style}>
      {content}
      <CaretRightIcon size={14} color={color} weight="bold" />
    </Touchable>
  ) : (
    <View role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSize.small,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});

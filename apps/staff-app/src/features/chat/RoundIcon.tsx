import { radius, targetSize, useTheme, type Hue, type Icon } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

interface RoundIconProps {
  icon: Icon;
  hue?: Hue;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** The filled circle of the Send, Record and Play controls. */
export function RoundIcon({
  icon: IconComponent,
  hue = 'primary',
  isDisabled,
  isLoading,
}: RoundIconProps): ReactNode {
  const { hues, palette } = useTheme();
  const backgroundColor = isDisabled ? hues.neutral.tint : hues[hue].fill;
  const color = isDisabled ? palette.inputBorder : hues[hue].onFill;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <IconComponent size={20} color={color} weight="fill" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: targetSize.small,
    height: targetSize.small,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});

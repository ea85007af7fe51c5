import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '../icons/icon-types';
import { IconBlob } from '../icons/IconBlob';
import type { Hue } from '../theme/colors';
import { radius, spacing } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  title: string;
  icon: Icon;
  hue: Hue;
  onPress(): void;
}

/** Opens one area of a hub. A wrapping `Row` fits two on a line. */
export function AreaTile({
  title,
  detail,
  icon,
  hue,
  onPress,
}: TileProps & { detail: string }): ReactNode {
  const { palette } = useTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <Touchable onPress={() => onPress()} style={[styles.area, colors]}>
      <IconBlob icon={icon} hue={hue} size={48} />
      <Stack gap="none">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail">{detail}</Text>
      </Stack>
    </Touchable>
  );
}

/** A compact link to a related screen, for a `ShortcutGrid`. */
export function ShortcutTile({ title, icon: IconComponent, hue, onPress }: TileProps): ReactNode {
  const { color, tint } = useTheme().hues[hue];
  return (
    <Touchable onPress={() => onPress()} style={[styles.shortcut, { backgroundColor: tint }]}>
      <IconComponent size={22} color={color} weight="duotone" />
      <Text variant="label" hue={hue} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  shortcut: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});

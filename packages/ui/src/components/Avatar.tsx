import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { brandColors, type Hue } from '../theme/colors';
import { radius } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

const AVATAR_HUES: readonly Hue[] = [
  'primary',
  'transport',
  'teaching',
  'people',
  'chat',
  'warning',
];
const HERO_COLORS = { color: brandColors.heroGradient[1], tint: brandColors.onHero };

interface AvatarProps {
  name: string;
  size?: number;
  isOnHero?: boolean;
}

/** A person's initials, in a hue that depends only on `name`. */
export function Avatar({ name, size = 44, isOnHero = false }: AvatarProps): ReactNode {
  const { hues } = useTheme();
  const { color, tint } = isOnHero ? HERO_COLORS : hues[selectHue(name)];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <Text
        variant="button"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.35), lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name.split(/\s+/).map((word) => [...word][0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

function selectHue(name: string): Hue {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_HUES[checksum % AVATAR_HUES.length] ?? 'primary';
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});

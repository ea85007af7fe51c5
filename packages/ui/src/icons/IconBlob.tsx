import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Hue } from '../theme/colors';
import { useTheme } from '../theme/theme';
import type { Icon } from './icon-types';

const BLOB_PATH = 'M52 2C79 1 96 17 98 43C101 73 83 97 52 98C23 100 2 82 2 54C1 25 22 3 52 2Z';

interface IconBlobProps {
  icon: Icon;
  hue: Hue;
  size?: number;
}

/** A decorative duotone icon on a tinted blob. */
export function IconBlob({ icon: IconComponent, hue, size = 44 }: IconBlobProps): ReactNode {
  const { color, tint } = useTheme().hues[hue];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={BLOB_PATH} fill={tint} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <IconComponent size={Math.round(size * 0.52)} color={color} weight="duotone" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});

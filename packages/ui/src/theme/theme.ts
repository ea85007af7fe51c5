import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import {
  darkHues,
  darkPalette,
  lightHues,
  lightPalette,
  type Hue,
  type HueColors,
  type Palette,
} from './colors';
import { fontFamilies } from './typography';

export interface Theme extends MD3Theme {
  palette: Palette;
  hues: Record<Hue, HueColors>;
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette, lightHues);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette, darkHues);

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

function createTheme(base: MD3Theme, palette: Palette, hues: Record<Hue, HueColors>): Theme {
  return {
    ...base,
    palette,
    hues,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.body, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: hues.primary.fill,
      onPrimary: hues.primary.onFill,
      error: hues.error.color,
      background: palette.background,
      surface: palette.surface,
      surfaceVariant: palette.border,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.inputBorder,
      outlineVariant: palette.border,
      inverseSurface: palette.text,
      inverseOnSurface: palette.surface,
    },
  };
}

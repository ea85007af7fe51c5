import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import type { TextStyle } from 'react-native';

/** The argument of expo-font's `useFonts`. */
export const fontAssets = { Nunito_600SemiBold, Quicksand_700Bold };

export const fontFamilies = { heading: 'Quicksand_700Bold', body: 'Nunito_600SemiBold' } as const;

export const typography = {
  title: { fontFamily: fontFamilies.heading, fontSize: 26, lineHeight: 32 },
  section: { fontFamily: fontFamilies.heading, fontSize: 19, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fontFamilies.heading, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.heading, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: fontFamilies.heading,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** One hue per area of the app, plus the status hues. */
export type Hue =
  | 'primary'
  | 'transport'
  | 'teaching'
  | 'people'
  | 'chat'
  | 'warning'
  | 'success'
  | 'error'
  | 'neutral';

export interface HueColors {
  /** For text and icons on `tint`, the surface or the background. */
  color: string;
  tint: string;
  /** For solid fills, with `onFill` for their content. */
  fill: string;
  onFill: string;
}

export interface Palette {
  background: string;
  surface: string;
  border: string;
  inputBorder: string;
  text: string;
  secondaryText: string;
  backdrop: string;
}

/** Colours that are the same in both themes. */
export const brandColors = {
  accent: '#FCC93B',
  onAccent: '#2A2060',
  heroGradient: ['#312A8C', '#4F46E5', '#6D4FE6'],
  ribbon: '#EC4899',
  onHero: '#FFFFFF',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  heroControl: 'rgba(22, 16, 80, 0.32)',
  imageScrim: 'rgba(13, 19, 36, 0.62)',
  imageBackground: '#070B16',
} as const;

export const lightPalette: Palette = {
  background: '#F4F6FB',
  surface: '#FFFFFF',
  border: '#E4E8F2',
  inputBorder: '#8490A8',
  text: '#16203B',
  secondaryText: '#52607A',
  backdrop: 'rgba(13, 19, 36, 0.55)',
};

export const darkPalette: Palette = {
  background: '#0D1324',
  surface: '#172038',
  border: '#27324F',
  inputBorder: '#8490A8',
  text: '#EEF2FB',
  secondaryText: '#A9B4CC',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

// The warning colour is never a fill; bus yellow takes that role.
const warningFill = { fill: brandColors.accent, onFill: brandColors.onAccent };

export const lightHues: Record<Hue, HueColors> = {
  primary: createLightHue('#4F46E5', '#ECEBFF'),
  transport: createLightHue('#0369A1', '#DFF1FC'),
  teaching: createLightHue('#6D28D9', '#EFE7FF'),
  people: createLightHue('#0F766E', '#D9F5F0'),
  chat: createLightHue('#BE185D', '#FCE6F1'),
  warning: { ...createLightHue('#92400E', '#FDEFD3'), ...warningFill },
  success: createLightHue('#047857', '#DAF6E8'),
  error: createLightHue('#BE123C', '#FFE6EB'),
  neutral: createLightHue('#52607A', '#EAEDF5'),
};

export const darkHues: Record<Hue, HueColors> = {
  primary: createDarkHue('#A5B4FC'),
  transport: createDarkHue('#7DD3FC'),
  teaching: createDarkHue('#C4B5FD'),
  people: createDarkHue('#5EEAD4'),
  chat: createDarkHue('#F9A8D4'),
  warning: { ...createDarkHue('#FCD34D'), ...warningFill },
  success: createDarkHue('#6EE7B7'),
  error: createDarkHue('#FDA4AF'),
  neutral: createDarkHue('#A9B4CC'),
};

function createLightHue(color: string, tint: string): HueColors {
  return { color, tint, fill: color, onFill: lightPalette.surface };
}

function createDarkHue(color: string): HueColors {
  // The alpha channel 0x24 is 14%.
  return { color, tint: `${color}24`, fill: color, onFill: darkPalette.background };
}

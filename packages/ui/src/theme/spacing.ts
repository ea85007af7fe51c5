/** The 4-point grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 16, tile: 20, card: 22, hero: 26, sheet: 28, full: 999 } as const;

/** Minimum heights of touch targets. `large` is for a driver's marks. */
export const targetSize = { small: 44, regular: 52, large: 56 } as const;

export const ENTRANCE_DURATION_MS = 240;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 6, input: 8, card: 12, large: 16, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 44;

/** In a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;

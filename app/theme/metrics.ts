export const SCREEN_MARGIN = 16;

export const MIN_TOUCH_SIZE = 48;

export const RADII = { card: 16, control: 14, tile: 12, sheet: 24, pill: 999 };

export const ANIMATION_DURATION_MS = 220;

/** Headers and the tab bar do not scroll, so their text grows less. */
export const MAX_BAR_FONT_SCALE = 1.2;

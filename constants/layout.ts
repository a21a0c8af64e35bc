/** Sizes in points, for the props and libraries that take no class name. */
export const GUTTER = 16;
export const CARD_GAP = 12;
export const CONTROL_RADIUS = 14;
export const CONTROL_HEIGHT = 52;

export const ANIMATION_DURATION_MS = 400;

/** Caps the scale of text in bars of fixed height. All other text scales without a limit. */
export const BAR_MAX_FONT_SCALE = 1.4;

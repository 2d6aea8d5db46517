export const radii = {card: 16, button: 14, input: 10, chip: 8};

/** Padding of screens and cards. */
export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
/** Below this width, decoration gives way to text. */
export const NARROW_SCREEN_WIDTH = 360;

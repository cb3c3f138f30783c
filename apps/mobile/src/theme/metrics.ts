export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { control: 12, card: 16, summary: 20, pill: 999 };

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;
/** The toolbar is 42 high, and floats 11 above the keyboard from iOS 26 on. */
export const KEYBOARD_TOOLBAR_HEIGHT = 53;

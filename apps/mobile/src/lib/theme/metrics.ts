export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { input: 12, card: 16, sheet: 24, pill: 999 };

export const SCREEN_MARGIN = spacing.lg;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;
/** Keeps the last row of a list clear of the add button. */
export const ADD_BUTTON_CLEARANCE = 88;

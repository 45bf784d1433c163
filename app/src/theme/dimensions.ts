export const SPACING = 8;
export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 48;
export const FORM_MAX_WIDTH = 640;
/** From this window width on, screens have two columns and a navigation rail. */
export const WIDE_LAYOUT_MIN_WIDTH = 800;
export const DIALOG_RADIUS = 28;
export const DIALOG_MAX_WIDTH = 450;

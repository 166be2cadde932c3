/** Sizes that code passes as numbers. Their Tailwind classes are defined in tailwind.config.js. */
export const GUTTER = 16;
export const GAP = 12;
export const MAX_CONTENT_WIDTH = 640;
/** The space that a tab's scrolling content leaves for the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 104;

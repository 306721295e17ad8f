export const SCREEN_PADDING = 16;
/** A window below this width is a narrow phone. */
export const MIN_REGULAR_WIDTH = 350;
/** Equal to `max-w-content` in tailwind.config.js. */
export const MAX_CONTENT_WIDTH = 720;
export const FLOATING_BUTTON_CLEARANCE = 96;

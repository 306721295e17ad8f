export const SCREEN_PADDING = 16;
/** Equal to `max-w-content` in tailwind.config.js. */
export const MAX_CONTENT_WIDTH = 720;
export const FLOATING_BUTTON_CLEARANCE = 96;

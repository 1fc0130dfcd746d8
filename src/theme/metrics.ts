export const GUTTER = 16;
export const SECTION_GAP = 20;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 46;
export const COVER_ASPECT_RATIO = 5 / 7;
/** Text and forms stop growing at this width, and are centered in a wider window. */
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;

export const radii = { badge: 6, cover: 8, field: 12, button: 14, card: 16, sheet: 24, pill: 999 };

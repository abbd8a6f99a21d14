export const RADII = {
  badge: 8,
  input: 12,
  card: 16,
  chip: 20,
  dialog: 24,
  sheet: 28,
} as const;

export const PAGE_MARGIN = 16;
/** The gap between the cards or blocks of a screen. */
export const BLOCK_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;

export const corners = { badge: 8, icon: 10, field: 12, card: 16, sheet: 20, pill: 999 } as const;

export const space = {
  hair: 2,
  tight: 4,
  snug: 6,
  small: 8,
  medium: 12,
  screen: 16,
  section: 20,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  badge: 6,
  artwork: 12,
  segment: 14,
  row: 18,
  card: 24,
  sheet: 30,
  capsule: 999,
} as const;

export const SCREEN_MARGIN = spacing.lg;
export const ROW_GAP = spacing.sm;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 54;
export const ROW_HEIGHT = 72;
export const ROW_ARTWORK_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
export const BACKGROUND_GRADIENT_HEIGHT = 520;
export const ANIMATION_DURATION_MS = 200;

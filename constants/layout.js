export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const PAGE_MARGIN = SPACING.lg;
export const RADII = { badge: 6, control: 8, tile: 10, card: 14, sheet: 18, round: 999 };
export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET = 44;
export const MOTION_DURATION_MS = 180;
export const FLOATING_SHADOW = { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.16)' };

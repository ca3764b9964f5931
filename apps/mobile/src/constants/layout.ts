export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = {
  control: 8,
  card: 12,
  dialog: 16,
  gradientCard: 20,
  sheet: 28,
  pill: 999,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.07)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.24)',
} as const;

export const MIN_TARGET_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;

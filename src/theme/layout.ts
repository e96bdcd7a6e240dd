export const spacing = {
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = {
  tile: 12,
  field: 16,
  card: 20,
  sheet: 24,
  header: 28,
  round: 999,
} as const;

export const shadows = {
  control: '0px 2px 8px rgba(0, 0, 0, 0.08)',
  sheet: '0px -4px 16px rgba(0, 0, 0, 0.07)',
  toast: '0px 6px 20px rgba(0, 0, 0, 0.22)',
  primary: '0px 4px 12px rgba(255, 71, 0, 0.28)',
} as const;

export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TWO_PANE_MIN_WIDTH = 700;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { card: 12, sheet: 18, perspective: 22, full: 999 } as const;

export const ICON_SIZE = { small: 16, medium: 20, large: 24 } as const;

export const AVATAR_SIZE = { small: 28, medium: 34, large: 42 } as const;

export const SIZE = {
  touchTarget: 44,
  primaryButton: 52,
  header: 56,
  maxContentWidth: 720,
  maxDialogWidth: 440,
  /** Windows lower than this get smaller illustrations. */
  compactWindowHeight: 700,
  expandedWindowHeight: 1000,
} as const;

export type ColorScheme = 'light' | 'dark';

export const PALETTES = {
  light: {
    background: '#EEE7D7',
    surface: '#F8F2E8',
    surfaceVariant: '#EFE5D1',
    primary: '#7A4D24',
    onPrimary: '#F8F2E8',
    primaryContainer: '#E9DCC0',
    onSurface: '#2F241A',
    onSurfaceVariant: '#6B5B47',
    error: '#8C3E30',
  },
  dark: {
    background: '#141618',
    surface: '#1E2124',
    surfaceVariant: '#262A2E',
    primary: '#C69C4D',
    onPrimary: '#141618',
    primaryContainer: '#4A3A1C',
    onSurface: '#E8E4D6',
    onSurfaceVariant: '#A8A292',
    error: '#D98A78',
  },
} as const;

export const ACCENTS = {
  light: {
    amber: '#7D5700',
    rust: '#A0401A',
    rose: '#96405F',
    violet: '#62519F',
    blue: '#1F5F94',
    teal: '#0B666B',
    green: '#3A6630',
    slate: '#4F5F70',
  },
  dark: {
    amber: '#F2BE5C',
    rust: '#F5A585',
    rose: '#F2A7C0',
    violet: '#C6B8F7',
    blue: '#9CC8F2',
    teal: '#7FD0D6',
    green: '#A0D08F',
    slate: '#B4C2D4',
  },
} as const;

/** Opacities at which a colour is laid over a surface. */
export const OPACITY = {
  /** The strongest tint that text is drawn on. The contrast test checks it. */
  tint: 0.12,
  divider: 0.14,
  border: 0.31,
  accentBorder: 0.55,
  pressed: 0.6,
} as const;

/** Returns `hexColor` (`#RRGGBB`) with an alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

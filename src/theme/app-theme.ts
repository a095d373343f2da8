import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { ACCENTS, applyOpacity, type ColorScheme, OPACITY, PALETTES } from './colors';
import { TEXT_STYLES } from './typography';

export interface AppTheme extends MD3Theme {
  accents: (typeof ACCENTS)[ColorScheme];
}

/** Assigns every Material 3 role, so that no default purple remains. */
function createColors(scheme: ColorScheme): MD3Theme['colors'] {
  const palette = PALETTES[scheme];

  const { primary, onPrimary, primaryContainer, surface, onSurface } = palette;
  return {
    ...palette,
    onPrimaryContainer: onSurface,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: onSurface,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: onSurface,
    onError: onPrimary,
    errorContainer: applyOpacity(palette.error, OPACITY.tint),
    onErrorContainer: onSurface,
    onBackground: onSurface,
    outline: applyOpacity(primary, OPACITY.border),
    outlineVariant: applyOpacity(primary, OPACITY.divider),
    // A light snackbar would glare in a dark room.
    inverseSurface: scheme === 'dark' ? primaryContainer : onSurface,
    inverseOnSurface: scheme === 'dark' ? onSurface : surface,
    inversePrimary: PALETTES.dark.primary,
    surfaceDisabled: applyOpacity(onSurface, OPACITY.tint),
    onSurfaceDisabled: applyOpacity(onSurface, OPACITY.accentBorder),
    shadow: '#000000',
    scrim: '#000000',
    backdrop: applyOpacity('#0B0A08', 0.6),
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(scheme: ColorScheme): AppTheme {
  return {
    ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    colors: createColors(scheme),
    fonts: configureFonts({
      config: { fontFamily: TEXT_STYLES.body.fontFamily, fontWeight: '400' },
    }),
    accents: ACCENTS[scheme],
  };
}

export const APP_THEMES: Record<ColorScheme, AppTheme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

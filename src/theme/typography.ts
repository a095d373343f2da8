import type { TextStyle } from 'react-native';

const CINZEL = 'Cinzel_600SemiBold';
const GARAMOND = 'CormorantGaramond_600SemiBold';
const GARAMOND_ITALIC = 'CormorantGaramond_500Medium_Italic';
const NOTO = 'NotoSans_400Regular';
const NOTO_MEDIUM = 'NotoSans_500Medium';

function createStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  // The weight is in the font file. Any other `fontWeight` would synthesise bold.
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 };
}

function createGaramondStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { ...createStyle(fontFamily, fontSize, lineHeight), fontVariant: ['lining-nums'] };
}

export const TEXT_STYLES = {
  wordmark: { ...createStyle(CINZEL, 34, 42), letterSpacing: 1.5 },
  display: createStyle(CINZEL, 26, 33),
  headline: createStyle(CINZEL, 24, 30),
  title: createStyle(CINZEL, 20, 26),
  cardTitle: createStyle(CINZEL, 17, 24),
  section: { ...createStyle(CINZEL, 14, 20), letterSpacing: 0.8 },
  statement: createGaramondStyle(GARAMOND, 30, 36),
  largePerspective: createGaramondStyle(GARAMOND, 28, 39),
  entry: createGaramondStyle(GARAMOND, 23, 31),
  perspective: createGaramondStyle(GARAMOND, 21, 28),
  preview: createGaramondStyle(GARAMOND, 19, 24),
  tagline: createGaramondStyle(GARAMOND_ITALIC, 18, 22),
  lead: createStyle(NOTO, 16, 24),
  button: createStyle(NOTO_MEDIUM, 16, 24),
  body: createStyle(NOTO, 15, 22),
  label: createStyle(NOTO_MEDIUM, 15, 20),
  caption: createStyle(NOTO, 13, 18),
  captionStrong: createStyle(NOTO_MEDIUM, 13, 18),
  footnote: createStyle(NOTO, 12, 16),
  avatarLabel: createStyle(NOTO, 11, 15),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Cap for text that is already large or that sits in a bar, so that words stay whole. */
export const LIMITED_FONT_SCALE = 1.3;

const LIMITED_VARIANTS: TextVariant[] = [
  'wordmark',
  'display',
  'headline',
  'title',
  'cardTitle',
  'section',
  'statement',
];

export function getMaxFontScale(variant: TextVariant): number {
  return LIMITED_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : 2;
}

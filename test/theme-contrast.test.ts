import { describe, expect, it } from 'vitest';

import { ACCENTS, OPACITY, PALETTES } from '@/theme/colors';

const MIN_CONTRAST = 4.5;

const parseColor = (hexColor) =>
  [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16));

function blendColors(tint, base) {
  return base.map((channel, index) => channel + (tint[index] - channel) * OPACITY.tint);
}

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = color.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrast(textColors, backgrounds) {
  return Math.min(
    ...textColors.flatMap((text) =>
      backgrounds.map((background) => getContrast(parseColor(text), background)),
    ),
  );
}

it('rates black on white at 21:1', () => {
  expect(getContrast(parseColor('#000000'), parseColor('#FFFFFF'))).toBeCloseTo(21);
});

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  const palette = PALETTES[scheme];
  const { onSurface, onSurfaceVariant, primary, error, onPrimary } = palette;
  const surfaces = [palette.background, palette.surface, palette.surfaceVariant].map(parseColor);

  it('keeps text at 4.5:1 on every surface', () => {
    const textColors = [
      onSurface,
      onSurfaceVariant,
      primary,
      error,
      ...Object.values(ACCENTS[scheme]),
    ];
    expect(getLowestContrast(textColors, surfaces)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(Object.entries({ ...ACCENTS[scheme], primary }))(
    'keeps card text at 4.5:1 under the %s glow',
    (_name, accent) => {
      const glow = blendColors(parseColor(accent), parseColor(palette.surface));
      expect(
        getLowestContrast([onSurface, onSurfaceVariant, primary, accent], [glow]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it('keeps the help row at 4.5:1 on its tint', () => {
    const { teal } = ACCENTS[scheme];
    const tint = blendColors(parseColor(teal), parseColor(palette.background));
    expect(getLowestContrast([teal], [tint])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('keeps search matches and the dark toast at 4.5:1', () => {
    const container = parseColor(palette.primaryContainer);
    expect(getLowestContrast([onSurface], [container])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('keeps labels at 4.5:1 on filled buttons', () => {
    const fills = [primary, error, ACCENTS[scheme].teal].map(parseColor);
    expect(getLowestContrast([onPrimary], fills)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

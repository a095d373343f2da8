import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { OPACITY } from '@/theme/colors';

const RAY_COUNT = 36;
/** The glyph's size as a fraction of the medallion's. */
const GLYPH_RATIO = 0.34;

/** Rays in a 100-unit square, every third one longer. */
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (index / RAY_COUNT) * 2 * Math.PI;
  const getPoint = (radius: number): string =>
    `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
  return `M${getPoint(37)}L${getPoint(index % 3 === 0 ? 49.5 : 44)}`;
}).join('');

interface MedallionProps {
  size: number;
  color: string;
  /** Crisis screens and errors leave the rays out. */
  isPlain?: boolean;
  renderGlyph: (glyphSize: number) => ReactNode;
}

/** A glyph inside a rayed ring. */
export function Medallion({ size, color, isPlain, renderGlyph }: MedallionProps): ReactNode {
  return (
    <View aria-hidden style={[styles.medallion, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        {!isPlain && (
          <Path
            d={RAYS_PATH}
            stroke={color}
            strokeOpacity={OPACITY.accentBorder}
            strokeWidth={0.7}
          />
        )}
        {!isPlain && (
          <Circle
            cx={50}
            cy={50}
            r={33}
            fill="none"
            stroke={color}
            strokeOpacity={OPACITY.border}
            strokeWidth={0.7}
          />
        )}
        <Circle
          cx={50}
          cy={50}
          r={isPlain ? 36 : 28.5}
          fill={color}
          fillOpacity={OPACITY.tint}
          stroke={color}
          strokeOpacity={OPACITY.accentBorder}
          strokeWidth={0.8}
        />
      </Svg>
      <View>{renderGlyph(Math.round(size * GLYPH_RATIO))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});

import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { OPACITY } from '@/theme/colors';

/** A tint that fades from the top of its parent, centred at the fraction `centerX` of its width. */
export function Glow({ color, centerX = 0.5 }: { color: string; centerX?: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      width="100%"
      height="100%"
      style={styles.glow}
    >
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={centerX}
          cy={0.1}
          fx={centerX}
          fy={0.1}
          r={0.65}
        >
          <Stop offset={0} stopColor={color} stopOpacity={OPACITY.tint} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

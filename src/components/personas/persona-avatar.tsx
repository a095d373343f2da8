import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Medallion } from '@/components/ui/medallion';
import type { Persona } from '@/data/personas';
import { useAppTheme } from '@/hooks/use-app-theme';
import { applyOpacity, OPACITY } from '@/theme/colors';
import { RADIUS } from '@/theme/sizes';

import { PERSONA_ICONS } from './persona-icons';

const GLYPH_RATIO = 0.58;

interface PersonaImageProps {
  persona: Persona;
  size: number;
}

export function PersonaAvatar({
  persona,
  size,
  isGreyed,
}: PersonaImageProps & { isGreyed?: boolean }): ReactNode {
  const { accents, colors } = useAppTheme();
  const color = isGreyed ? colors.onSurfaceVariant : accents[persona.accent];
  const Glyph = PERSONA_ICONS[persona.icon];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: applyOpacity(color, OPACITY.tint),
          borderColor: applyOpacity(color, OPACITY.accentBorder),
        },
      ]}
    >
      <Glyph color={color} size={Math.round(size * GLYPH_RATIO)} weight="duotone" />
    </View>
  );
}

export function PersonaMedallion({ persona, size }: PersonaImageProps): ReactNode {
  const color = useAppTheme().accents[persona.accent];
  const Glyph = PERSONA_ICONS[persona.icon];
  return (
    <Medallion
      size={size}
      color={color}
      renderGlyph={(glyphSize) => <Glyph color={color} size={glyphSize} weight="duotone" />}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});

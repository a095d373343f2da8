import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonaAvatar } from '@/components/personas/persona-avatar';
import { Icon } from '@/components/ui/icon';
import { Medallion } from '@/components/ui/medallion';
import { useAppTheme } from '@/hooks/use-app-theme';
import { getPersona } from '@/lib/persona-lookup';
import { RADIUS } from '@/theme/sizes';

export const ORBIT_PERSONAS = [
  'dog',
  'stoic',
  'grandma',
  'comedian',
  'alien',
  'pirate',
  'zen-monk',
  'nihilist',
].map(getPersona);

/** The app's feather, ringed by eight personas. */
export function PersonaOrbit({ size }: { size: number }): ReactNode {
  const { colors } = useAppTheme();
  const avatarSize = Math.round(size * 0.17);
  const radius = (size - avatarSize) / 2;
  return (
    <View aria-hidden style={[styles.orbit, { width: size, height: size }]}>
      <View style={[styles.ring, { inset: avatarSize / 2, borderColor: colors.outline }]} />
      <Medallion
        size={size * 0.56}
        color={colors.primary}
        renderGlyph={(glyphSize) => (
          <Icon name="feather" color={colors.primary} size={glyphSize} weight="duotone" />
        )}
      />
      {ORBIT_PERSONAS.map((persona, index) => {
        const angle = (index / ORBIT_PERSONAS.length) * 2 * Math.PI;
        const position = {
          left: radius * (1 + Math.sin(angle)),
          top: radius * (1 - Math.cos(angle)),
        };
        return (
          <View
            key={persona.id}
            style={[styles.avatar, position, { backgroundColor: colors.background }]}
          >
            <PersonaAvatar persona={persona} size={avatarSize} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  orbit: { alignSelf: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.full },
  avatar: { position: 'absolute', borderRadius: RADIUS.full },
});

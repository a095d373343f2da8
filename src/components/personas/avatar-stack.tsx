import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Persona } from '@/data/personas';
import { useAppTheme } from '@/hooks/use-app-theme';
import { RADIUS, SPACING } from '@/theme/sizes';

import { PersonaAvatar } from './persona-avatar';

/** Overlapping avatars on the page background. */
export function AvatarStack({ personas, size }: { personas: Persona[]; size: number }): ReactNode {
  const { background } = useAppTheme().colors;
  return (
    <View style={styles.stack}>
      {personas.map((persona) => (
        <View key={persona.id} style={[styles.cutout, { backgroundColor: background }]}>
          <PersonaAvatar persona={persona} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingRight: SPACING.sm },
  cutout: { padding: SPACING.xxs, marginRight: -SPACING.sm, borderRadius: RADIUS.full },
});

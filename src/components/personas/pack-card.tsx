import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionCard } from '@/components/ui/section-card';
import type { VoicePack } from '@/data/voice-packs';
import { useAppTheme } from '@/hooks/use-app-theme';
import { getPersona } from '@/lib/persona-lookup';
import { AVATAR_SIZE, SPACING } from '@/theme/sizes';

import { PersonaAvatar } from './persona-avatar';

/** Puts a long surname on its own line, or else breaks at the first space. "Sun Tzu" stays whole. */
function breakName(name: string): string {
  return name.replace(/ (?=\S{6,}$)| (?=.{4,8}$)/, '\n');
}

interface PackCardProps {
  pack: VoicePack;
  isGreyed?: boolean;
  action: ReactNode;
}

/** A voice pack with its five figures. */
export function PackCard({ pack, isGreyed, action }: PackCardProps): ReactNode {
  const { accents, colors } = useAppTheme();

  return (
    <SectionCard
      testID={`pack-${pack.id}`}
      title={pack.title}
      color={isGreyed ? colors.onSurfaceVariant : accents[pack.accent]}
      hasAccentTop
      action={action}
      style={isGreyed && { backgroundColor: colors.surfaceVariant }}
    >
      <View style={styles.figures}>
        {pack.personaIds.map(getPersona).map((persona) => (
          <View key={persona.id} style={styles.figure}>
            <PersonaAvatar persona={persona} size={AVATAR_SIZE.large} isGreyed={isGreyed} />
            <AppText variant="avatarLabel" isMuted isCentered>
              {breakName(persona.name)}
            </AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    rowGap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  // As wide as its name, so that five fit in a row and large text wraps between figures.
  figure: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});

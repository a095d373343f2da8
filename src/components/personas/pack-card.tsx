import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionCard } from '@/components/ui/section-card';
import type { VoicePack } from '@/data/voice-packs';
import { useAppTheme } from '@/hooks/use-app-theme';
import { getPersona } from '@/lib/persona-lookup';
import { AVATAR_SIZE, SPACING } from '@/theme/sizes';

import { PersonaAvatar } from './persona-avatar';

/** Fits "Shakespeare" at the default text size. Five columns wrap where they do not fit. */
const MIN_FIGURE_WIDTH = 68;

interface PackCardProps {
  pack: VoicePack;
  isGreyed?: boolean;
  action: ReactNode;
}

/** A voice pack with its five figures. */
export function PackCard({ pack, isGreyed, action }: PackCardProps): ReactNode {
  const { accents, colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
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
          <View
            key={persona.id}
            style={[styles.figure, { minWidth: MIN_FIGURE_WIDTH * fontScale }]}
          >
            <PersonaAvatar persona={persona} size={AVATAR_SIZE.large} isGreyed={isGreyed} />
            <AppText variant="avatarLabel" isMuted isCentered>
              {persona.name}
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
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  figure: { width: '20%', alignItems: 'center', gap: SPACING.xs },
});

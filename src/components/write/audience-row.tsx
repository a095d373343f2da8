import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/personas/avatar-stack';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useIsPro } from '@/hooks/use-app-store';
import { usePersonaSelection } from '@/hooks/use-persona-selection';
import { formatCount, formatList } from '@/lib/format';
import { getPersona } from '@/lib/persona-lookup';
import { FREE_PERSONA_COUNT } from '@/lib/persona-selection';
import { AVATAR_SIZE, SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

/** Decoration. The free draw happens on Generate. */
const DECORATIVE_PERSONAS = ['dog', 'stoic', 'grandma', 'comedian', 'alien'].map(getPersona);
const MAX_NAMED_COUNT = 3;

function SelectedAudience(): ReactNode {
  const router = useRouter();
  const { enabledPersonas } = usePersonaSelection();
  const audience =
    enabledPersonas.length <= MAX_NAMED_COUNT
      ? formatList(enabledPersonas.map(({ name }) => name))
      : formatCount(enabledPersonas.length, 'voice');
  return (
    <View style={styles.row}>
      <View style={styles.selection}>
        <AvatarStack
          personas={enabledPersonas.slice(0, MAX_NAMED_COUNT)}
          size={AVATAR_SIZE.medium}
        />
        <AppText
          variant="caption"
          isMuted
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.audience}
        >{`${audience} will answer`}</AppText>
      </View>
      <Button
        label="Personas"
        variant="outlined"
        isSmall
        onPress={() => router.navigate('/personas')}
      />
    </View>
  );
}

/** Says who will answer. */
export function AudienceRow(): ReactNode {
  const isPro = useIsPro();
  if (isPro) return <SelectedAudience />;
  return (
    <View style={styles.row}>
      <AvatarStack personas={DECORATIVE_PERSONAS} size={AVATAR_SIZE.small + SPACING.xs} />
      <AppText
        variant="caption"
        isMuted
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.freeLabel}
      >{`${FREE_PERSONA_COUNT} random perspectives`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  selection: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  audience: { flex: 1 },
  freeLabel: { flexGrow: 1, flexBasis: 100, textAlign: 'right', paddingRight: SPACING.xs },
});

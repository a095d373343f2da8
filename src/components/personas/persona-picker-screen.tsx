import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionCard } from '@/components/ui/section-card';
import { PERSONAS } from '@/data/personas';
import { VOICE_PACKS, type VoicePack } from '@/data/voice-packs';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { usePersonaSelection } from '@/hooks/use-persona-selection';
import { AVATAR_SIZE } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

import { PackCard } from './pack-card';
import { PersonaAvatar } from './persona-avatar';

/** The personas of `pack`, or the built-in ones. */
function PersonaGroup({ pack }: { pack?: VoicePack }): ReactNode {
  const { accents } = useAppTheme();
  const { enabledPersonas, setSelected } = usePersonaSelection();
  const title = pack?.title ?? 'Built-in';
  const personas = PERSONAS.filter(({ packId }) => packId === (pack?.id ?? null));
  const personaIds = personas.map(({ id }) => id);
  const isAllSelected = personas.every((persona) => enabledPersonas.includes(persona));
  const actionLabel = isAllSelected ? 'Clear' : 'Select all';

  function toggleGroup(): void {
    // Clearing the only selected group keeps its first persona, since one must remain.
    const isOnlyGroup = isAllSelected && enabledPersonas.length === personas.length;
    setSelected(isOnlyGroup ? personaIds.slice(1) : personaIds, !isAllSelected);
  }

  return (
    <SectionCard
      title={title}
      color={pack && accents[pack.accent]}
      hasAccentTop={pack !== undefined}
      action={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${title}`}
          variant="text"
          isSmall
          onPress={toggleGroup}
        />
      }
    >
      {personas.map((persona) => {
        const isChecked = enabledPersonas.includes(persona);
        return (
          <ListRow
            key={persona.id}
            role="switch"
            title={persona.name}
            description={persona.tagline}
            leading={<PersonaAvatar persona={persona} size={AVATAR_SIZE.large} />}
            isChecked={isChecked}
            onPress={() => setSelected([persona.id], !isChecked)}
          />
        );
      })}
    </SectionCard>
  );
}

export function PersonaPickerScreen(): ReactNode {
  const router = useRouter();
  const packsOwned = useAppStore('entitlements', (state) => state.entitlements.packsOwned);
  const { pool, enabledPersonas } = usePersonaSelection();
  const ownedPacks = VOICE_PACKS.filter(({ id }) => packsOwned.includes(id));
  const lockedPacks = VOICE_PACKS.filter(({ id }) => !packsOwned.includes(id));

  return (
    <Screen testID="personas-screen">
      <ScreenHeader title="Personas" exit="back">
        <AppText
          variant="caption"
          isMuted
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >{`${enabledPersonas.length} of ${pool.length}`}</AppText>
      </ScreenHeader>
      <ScreenBody>
        <PersonaGroup />
        {ownedPacks.map((pack) => (
          <PersonaGroup key={pack.id} pack={pack} />
        ))}
        {lockedPacks.map((pack) => (
          <PackCard
            key={pack.id}
            pack={pack}
            isGreyed
            action={
              <Button
                label="Buy"
                accessibilityLabel={`Buy ${pack.title}`}
                icon="lock"
                variant="outlined"
                isSmall
                onPress={() => router.navigate('/store')}
              />
            }
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}

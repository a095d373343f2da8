import { useRouter } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { PersonaAvatar } from '@/components/personas/persona-avatar';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { formatCount } from '@/lib/format';
import type { HistoryRow } from '@/lib/history-rows';
import { getPersona } from '@/lib/persona-lookup';
import { AVATAR_SIZE, ICON_SIZE, RADIUS, SPACING } from '@/theme/sizes';

import { HighlightedText } from './highlighted-text';
import { SwipeToDelete } from './swipe-to-delete';

const MAX_AVATAR_COUNT = 5;
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function MatchedPerspective({ match }: { match: NonNullable<HistoryRow['match']> }): ReactNode {
  const persona = getPersona(match.personaId);
  const color = useAppTheme().accents[persona.accent];
  return (
    <>
      <View style={styles.persona}>
        <PersonaAvatar persona={persona} size={AVATAR_SIZE.small} />
        <AppText variant="section" color={color} style={styles.shrink}>
          {persona.name}
        </AppText>
      </View>
      <AppText variant="preview" numberOfLines={3}>
        <HighlightedText text={match.excerpt} />
      </AppText>
    </>
  );
}

const NO_PERSONA_IDS: string[] = [];

function AvatarRow({ personaIds }: { personaIds: string[] }): ReactNode {
  // The icons are most of a new row's cost, so they follow its text in an interruptible render.
  const shownIds = useDeferredValue(personaIds, NO_PERSONA_IDS).slice(0, MAX_AVATAR_COUNT);
  const width = Math.min(personaIds.length, MAX_AVATAR_COUNT) * (AVATAR_SIZE.small + SPACING.xxs);
  return (
    <View style={[styles.avatars, { width }]}>
      {shownIds.map((personaId, index) => (
        // Keyed by index, so that a recycled row keeps its views.
        <PersonaAvatar key={index} persona={getPersona(personaId)} size={AVATAR_SIZE.small} />
      ))}
    </View>
  );
}

interface HistoryCardProps {
  row: HistoryRow;
  dateLabel: string;
  onDelete: (row: HistoryRow) => void;
}

export function HistoryCard({ row, dateLabel, onDelete }: HistoryCardProps): ReactNode {
  const router = useRouter();
  const { colors } = useAppTheme();
  const { submissionId, preview, personaIds, hasBookmark, match } = row;
  const details = `${dateLabel} · ${formatCount(personaIds.length, 'perspective')}`;
  const matchLabel = match && `${getPersona(match.personaId).name}: ${match.excerpt}`;
  const label = [matchLabel, preview, details, hasBookmark && 'Has a saved take']
    .filter(Boolean)
    .join('. ');

  function openReader(): void {
    Keyboard.dismiss();
    router.navigate({
      pathname: '/submission/[id]',
      params: { id: submissionId, order: match?.order ?? 0 },
    });
  }

  return (
    <SwipeToDelete testID={`swipe-${row.id}`} onDelete={() => onDelete(row)}>
      <Pressable
        role="button"
        testID="history-row"
        aria-label={label}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={() => onDelete(row)}
        onPress={openReader}
        style={({ pressed }) => [
          styles.card,
          {
            backgroundColor: pressed ? colors.surfaceVariant : colors.surface,
            borderColor: colors.outline,
          },
        ]}
      >
        {match && <MatchedPerspective match={match} />}
        <AppText variant={match ? 'caption' : 'preview'} isMuted={match !== null}>
          <HighlightedText text={preview} />
        </AppText>
        <View style={styles.footer}>
          {!match && <AvatarRow personaIds={personaIds} />}
          <View style={styles.details}>
            {hasBookmark && (
              <Icon name="bookmark" color={colors.primary} size={ICON_SIZE.small} weight="fill" />
            )}
            <AppText variant="footnote" isMuted style={styles.shrink}>
              {details}
            </AppText>
          </View>
        </View>
      </Pressable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  persona: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  avatars: { height: AVATAR_SIZE.small, flexDirection: 'row', gap: SPACING.xxs },
  details: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrink: { flexShrink: 1 },
});

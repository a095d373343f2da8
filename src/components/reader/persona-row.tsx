import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PersonaAvatar } from '@/components/personas/persona-avatar';
import { Icon } from '@/components/ui/icon';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { useAppTheme } from '@/hooks/use-app-theme';
import { getPersona } from '@/lib/persona-lookup';
import type { Perspective } from '@/lib/submission';
import { AVATAR_SIZE, ICON_SIZE, RADIUS, SIZE, SPACING } from '@/theme/sizes';

const STATUS_LABELS: Record<Perspective['status'], string> = {
  pending: 'waiting',
  generating: 'writing',
  done: 'ready',
  failed: 'unfinished',
};

interface PersonaDotProps {
  perspective: Perspective;
  isCurrent: boolean;
  onSelect: (index: number) => void;
}

function PersonaDot({ perspective, isCurrent, onSelect }: PersonaDotProps): ReactNode {
  const { accents, colors } = useAppTheme();
  const { status, order } = perspective;
  const persona = getPersona(perspective.personaId);
  const color = accents[persona.accent];
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={`${persona.name}, ${STATUS_LABELS[status]}`}
      aria-selected={isCurrent}
      onPress={() => onSelect(order)}
      style={({ pressed }) => [
        styles.dot,
        { borderColor: isCurrent || pressed ? color : 'transparent' },
      ]}
    >
      <View style={status === 'pending' && styles.pending}>
        <PersonaAvatar persona={persona} size={AVATAR_SIZE.medium} />
      </View>
      {status === 'generating' && (
        <View
          style={[
            styles.badge,
            styles.writingBadge,
            { backgroundColor: color, borderColor: colors.background },
          ]}
        />
      )}
      {status === 'failed' && (
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Icon name="warning" color={colors.error} size={ICON_SIZE.small} weight="fill" />
        </View>
      )}
    </Pressable>
  );
}

interface PersonaRowProps {
  perspectives: Perspective[];
  index: number;
  onSelect: (index: number) => void;
}

/** One dot per card, showing its status. It keeps the current card's dot centred. */
export function PersonaRow({ perspectives, index, onSelect }: PersonaRowProps): ReactNode {
  const listRef = useRef<FlatList<Perspective>>(null);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const offset = SPACING.lg + (index + 0.5) * SIZE.touchTarget - width / 2;
    if (width > 0)
      listRef.current?.scrollToOffset({ offset: Math.max(0, offset), animated: !isMotionReduced });
  }, [index, isMotionReduced, width]);

  return (
    <FlatList
      ref={listRef}
      role="tablist"
      testID="persona-row"
      horizontal
      data={perspectives}
      extraData={index}
      keyExtractor={({ id }) => id}
      getItemLayout={(_data, itemIndex) => ({
        index: itemIndex,
        length: SIZE.touchTarget,
        offset: SPACING.lg + itemIndex * SIZE.touchTarget,
      })}
      renderItem={({ item }) => (
        <PersonaDot perspective={item} isCurrent={item.order === index} onSelect={onSelect} />
      )}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  dot: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
  pending: { opacity: 0.4 },
  badge: { position: 'absolute', right: 0, bottom: 0, borderRadius: RADIUS.full },
  writingBadge: { width: 13, height: 13, borderWidth: 2 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { RADIUS, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

const LABELS = {
  preparing: 'Loading model',
  loading: 'Loading model',
  ready: 'Ready',
  failed: 'Error',
};

export function ModelChip(): ReactNode {
  const { accents, colors } = useAppTheme();
  const status = useAppStore('model', (state) => state.status);
  const dotColors = {
    preparing: accents.amber,
    loading: accents.amber,
    ready: accents.green,
    failed: colors.error,
  };
  return (
    <View
      accessible
      role="status"
      aria-label={`Model status: ${LABELS[status]}`}
      style={[styles.chip, { borderColor: colors.outline }]}
    >
      <View style={[styles.dot, { backgroundColor: dotColors[status] }]} />
      <AppText variant="caption" isMuted maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.full },
});

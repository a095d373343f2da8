import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { Perspective } from '@/lib/submission';
import { SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

interface CardFooterProps {
  perspective: Perspective;
  isLast: boolean;
  hasMoreBelow: boolean;
  onNext: () => void;
}

export function CardFooter({
  perspective,
  isLast,
  hasMoreBelow,
  onNext,
}: CardFooterProps): ReactNode {
  const { colors } = useAppTheme();
  const { submissionId, order, status, isBookmarked } = perspective;
  const keepHistory = useAppStore('settings', (state) => state.settings.keepHistory);
  const isModelReady = useAppStore('model', (state) => state.status === 'ready');
  const toggleBookmark = useAppStore('submission', (state) => state.toggleBookmark);

  function getHint(): string {
    if (status === 'pending')
      return isModelReady ? 'Waiting for its turn…' : 'Waiting for the model…';
    if (status === 'generating') return 'Writing…';
    if (hasMoreBelow) return 'Scroll to read on';
    return isLast ? 'Swipe up to finish' : 'Swipe up for the next voice';
  }

  return (
    <View style={styles.footer}>
      <View style={styles.bookmarkSlot}>
        {keepHistory && status === 'done' && (
          <IconButton
            icon="bookmark"
            label="Save this take"
            isChecked={isBookmarked}
            color={isBookmarked ? colors.primary : colors.onSurfaceVariant}
            onPress={() => void toggleBookmark(submissionId, order)}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="caption" isMuted isCentered maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {getHint()}
        </AppText>
        <AppText variant="footnote" isMuted isCentered maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          Written by AI
        </AppText>
      </View>
      <IconButton
        icon="next"
        label="Next perspective"
        color={colors.onSurfaceVariant}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  bookmarkSlot: { width: SIZE.touchTarget },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { Perspective } from '@/lib/submission';
import { SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

const PENDING_HINTS = {
  preparing: 'Waiting for the model…',
  loading: 'Waiting for the model…',
  ready: 'Waiting for its turn…',
  failed: 'Paused until the model loads',
};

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
  const modelStatus = useAppStore('model', (state) => state.status);
  const toggleBookmark = useAppStore('submission', (state) => state.toggleBookmark);

  function getHint(): string {
    if (status === 'pending') return PENDING_HINTS[modelStatus];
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
        {/* One line: a hint that wrapped would shrink the scroll view, which would change the hint. */}
        <AppText
          numberOfLines={1}
          adjustsFontSizeToFit
          variant="caption"
          isMuted
          isCentered
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {getHint()}
        </AppText>
        <AppText variant="footnote" isMuted isCentered maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {status === 'done' ? 'Written by AI' : 'An AI voice'}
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

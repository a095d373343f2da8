import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useAlertAnnouncement } from '@/hooks/use-alert-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import {
  type EntryError,
  getEntryError,
  MAX_WORD_COUNT,
  MIN_WORD_COUNT,
} from '@/lib/entry-validation';
import { formatCount } from '@/lib/format';
import { countWords } from '@/lib/word-count';
import { RADIUS, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

const WORD_RANGE = `${MIN_WORD_COUNT}–${MAX_WORD_COUNT}`;

const ERROR_MESSAGES: Record<EntryError, string> = {
  tooFewWords: `Use ${WORD_RANGE} words`,
  tooManyWords: `Use ${WORD_RANGE} words`,
  tooManyBytes: 'This is too long. Try fewer or shorter words.',
};

/** The word counter, with a bar that marks the minimum. */
export function WordMeter({ text }: { text: string }): ReactNode {
  const { colors } = useAppTheme();
  const wordCount = countWords(text);
  const error = getEntryError(text);
  useAlertAnnouncement(error && error !== 'tooFewWords' ? ERROR_MESSAGES[error] : null);
  const errorColor = error === 'tooFewWords' ? colors.onSurfaceVariant : colors.error;
  const color = error ? errorColor : colors.primary;
  const filledPercent = Math.min(100, (100 * wordCount) / MAX_WORD_COUNT);

  return (
    <View style={styles.meter}>
      {error && wordCount > 0 && (
        <AppText
          variant="caption"
          color={color}

          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {ERROR_MESSAGES[error]}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
          <View style={[styles.fill, { width: `${filledPercent}%`, backgroundColor: color }]} />
          <View style={[styles.minimumMark, { backgroundColor: colors.onSurfaceVariant }]} />
        </View>
        <AppText
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          aria-label={`${formatCount(wordCount, 'word')} written, use ${WORD_RANGE}`}
          style={styles.counter}
        >
          {`${wordCount} / ${WORD_RANGE}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xxs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { flex: 1, height: 3, borderRadius: RADIUS.full },
  fill: { height: '100%', borderRadius: RADIUS.full },
  minimumMark: {
    position: 'absolute',
    left: `${(100 * MIN_WORD_COUNT) / MAX_WORD_COUNT}%`,
    top: -3,
    width: 1,
    height: 9,
  },
  counter: { fontVariant: ['tabular-nums'] },
});

import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { splitWords } from '@/lib/word-count';
import { OPACITY } from '@/theme/colors';
import { SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

interface ReaderHeaderProps {
  userText: string;
  positionLabel: string;
}

/** The entry's first line, which opens the whole entry, and the position. */
export function ReaderHeader({ userText, positionLabel }: ReaderHeaderProps): ReactNode {
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  return (
    <>
      <ScreenHeader exit="close">
        <Pressable
          role="button"
          aria-label="Read your thought in full"
          onPress={() => setIsEntryOpen(true)}
          style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
        >
          <AppText
            variant="tagline"
            isMuted
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {splitWords(userText).join(' ')}
          </AppText>
        </Pressable>
        <AppText
          variant="caption"
          isMuted
          testID="reader-position"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {positionLabel}
        </AppText>
      </ScreenHeader>
      <Sheet isOpen={isEntryOpen} title="Your thought" onClose={() => setIsEntryOpen(false)}>
        <AppText variant="entry" selectable>
          {userText}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    marginRight: SPACING.xs,
  },
  pressed: { opacity: OPACITY.pressed },
});

import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { HELP_PROMPT_LABEL, HelpPrompt } from '@/components/crisis/help-prompt';
import { ModelChip } from '@/components/model/model-chip';
import { ModelErrorNotice } from '@/components/model/model-error-notice';
import { MODEL_STATUS_MESSAGES } from '@/components/model/model-messages';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { KeyboardScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppStore } from '@/hooks/use-app-store';
import { useIsCompact } from '@/hooks/use-window-size';
import { useSubmitRequest } from '@/hooks/use-submit-request';
import { detectCrisis } from '@/lib/crisis';
import { getEntryError } from '@/lib/entry-validation';
import { SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

import { AudienceRow } from './audience-row';
import { EntryField } from './entry-field';

/** With the keyboard open on a small phone, one line of text and the counter must still fit. */
const MIN_FIELD_HEIGHT = { withKeyboard: 96, withoutKeyboard: 140 };

function Introduction(): ReactNode {
  const status = useAppStore('model', (state) => state.status);
  const isCompact = useIsCompact();
  if (status === 'failed' && isCompact) return <ModelErrorNotice />;
  return (
    <>
      {status === 'failed' ? (
        <ModelErrorNotice />
      ) : (
        <AppText
          variant="footnote"
          isMuted
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.modelNote}
        >
          {MODEL_STATUS_MESSAGES[status].description}
        </AppText>
      )}
      <AppText role="heading" variant={isCompact ? 'cardTitle' : 'display'} style={styles.question}>
        {isCompact ? 'What keeps going around?' : 'What keeps\ngoing around?'}
      </AppText>
    </>
  );
}

function WriteActions({ isKeyboardVisible }: { isKeyboardVisible: boolean }): ReactNode {
  const submitRequest = useSubmitRequest();
  const isValid = useAppStore('draft', (state) => getEntryError(state.text) === null);
  const isCrisis = useAppStore('draft', (state) => detectCrisis(state.text));
  useAnnouncement(isCrisis ? HELP_PROMPT_LABEL : null);
  return (
    <View style={styles.actions}>
      {isCrisis && <HelpPrompt />}
      <View style={styles.buttons}>
        <Button
          label="Generate"
          icon="sparkle"
          isDisabled={!isValid}
          onPress={() => submitRequest({ kind: 'draft' })}
          style={styles.fill}
        />
        {/* A multiline keyboard has no Done key on iOS, and it covers the tabs. */}
        {isKeyboardVisible && (
          <IconButton icon="down" label="Hide keyboard" onPress={() => Keyboard.dismiss()} />
        )}
      </View>
    </View>
  );
}

export function WriteScreen(): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardScreen testID="write-screen">
      <ScreenHeader title="Otherwise">
        <ModelChip />
      </ScreenHeader>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {!isKeyboardVisible && <Introduction />}
        <EntryField
          minHeight={MIN_FIELD_HEIGHT[isKeyboardVisible ? 'withKeyboard' : 'withoutKeyboard']}
        />
        {!isKeyboardVisible && <AudienceRow />}
      </ScrollView>
      <WriteActions isKeyboardVisible={isKeyboardVisible} />
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  modelNote: { textAlign: 'right', paddingRight: SPACING.xs, marginBottom: -SPACING.xs },
  question: { padding: SPACING.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

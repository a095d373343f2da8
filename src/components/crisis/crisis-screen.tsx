import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Medallion } from '@/components/ui/medallion';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { HeaderBar } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { useStores } from '@/hooks/use-app-context';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useLocalHelpline } from '@/hooks/use-help-contact';
import { useIsCompact } from '@/hooks/use-window-size';
import { SPACING } from '@/theme/sizes';

import { ContactButtons } from './contact-buttons';
import { GroundingExercise } from './grounding-exercise';
import { HelplineList } from './helpline-list';

/** The crisis card. Nothing is generated unless the user continues from here. */
export function CrisisScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { accents, colors } = useAppTheme();
  const isCompact = useIsCompact();
  const hasLocalHelpline = useLocalHelpline() !== undefined;
  const { request } = useStores();
  const [hasRequest] = useState(() => request.getState().crisisRequest !== null);
  const [openSheet, setOpenSheet] = useState<'helplines' | 'grounding' | null>(null);
  useEffect(() => request.getState().cancelCrisisRequest, [request]);

  function continueToReader(): void {
    if (request.getState().confirmCrisisRequest()) router.dismissTo('/reader');
  }

  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen testID="crisis-screen">
      <HeaderBar exit={{ kind: 'close', onPress: goBack }} />
      <ScreenBody>
        {!isCompact && (
          <Medallion
            size={120}
            color={accents.teal}
            isPlain
            renderGlyph={(size) => (
              <Icon name="handHeart" color={accents.teal} size={size} weight="duotone" />
            )}
          />
        )}
        <AppText role="heading" variant={isCompact ? 'entry' : 'statement'} isCentered>
          {'This sounds heavy.\nYou deserve a real person.'}
        </AppText>
        <AppText
          variant={isCompact ? 'body' : 'lead'}
          isMuted
          isCentered
          style={!isCompact && styles.message}
        >
          If you are thinking about hurting yourself, someone is ready to listen right now.
        </AppText>
        <ContactButtons />
        <View>
          <Button
            label={hasLocalHelpline ? 'Helplines in other countries' : 'Helplines by country'}
            variant="text"
            color={accents.teal}
            onPress={() => setOpenSheet('helplines')}
          />
          <Button
            label="Try a grounding exercise"
            variant="text"
            color={accents.teal}
            onPress={() => setOpenSheet('grounding')}
          />
        </View>
        {hasRequest && (
          // Last in the scrolling content, so that it never hides a way to get help.
          <Button
            label="Continue to perspectives"
            variant="text"
            color={colors.onSurfaceVariant}
            onPress={continueToReader}
            style={styles.continue}
          />
        )}
      </ScreenBody>
      <Sheet isOpen={openSheet === 'helplines'} title="Helplines" onClose={closeSheet}>
        <HelplineList />
      </Sheet>
      <Sheet isOpen={openSheet === 'grounding'} title="One steady minute" onClose={closeSheet}>
        <GroundingExercise />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  continue: { marginTop: 'auto' },
  message: { marginBottom: SPACING.sm },
});

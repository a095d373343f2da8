import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { HeaderBar } from '@/components/ui/screen-header';
import { SectionCard, SectionContent } from '@/components/ui/section-card';
import { DISCLAIMER } from '@/data/documents';
import { useAppTheme } from '@/hooks/use-app-theme';
import { SPACING } from '@/theme/sizes';

import { ContactButtons } from './contact-buttons';
import { GroundingExercise } from './grounding-exercise';
import { HelplineList } from './helpline-list';

export function HelpScreen({ onBack }: { onBack: () => void }): ReactNode {
  const { teal } = useAppTheme().accents;
  return (
    <Screen testID="help-screen">
      <HeaderBar title="Get help" exit={{ kind: 'back', onPress: onBack }} />
      <ScreenBody>
        <AppText role="heading" variant="statement" isCentered>
          {'You do not have to\nhold this alone.'}
        </AppText>
        <AppText variant="lead" isMuted isCentered style={styles.message}>
          You do not have to be in danger to reach out. Someone is ready to listen.
        </AppText>
        <ContactButtons />
        <SectionCard title="One steady minute" icon="wind" color={teal}>
          <SectionContent>
            <GroundingExercise />
          </SectionContent>
        </SectionCard>
        <SectionCard title="Helplines by country" icon="globe" color={teal}>
          <SectionContent>
            <HelplineList />
          </SectionContent>
        </SectionCard>
        <AppText variant="caption" isMuted isCentered>
          {DISCLAIMER} Nobody reads what you write here, so the app cannot call anyone for you.
        </AppText>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrisisLine } from '@/components/crisis/crisis-line';
import { Button } from '@/components/ui/button';
import { FeatureRow } from '@/components/ui/feature-row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { DISCLAIMER } from '@/data/documents';
import { useAppStore } from '@/hooks/use-app-store';
import { SIZE, SPACING } from '@/theme/sizes';

import { BrandHeader } from './brand-header';

export function OnboardingScreen(): ReactNode {
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const acceptDisclaimer = (): void => void updateSettings({ disclaimerAccepted: true });
  return (
    <Screen testID="onboarding-screen">
      <ScreenBody>
        <View style={styles.content}>
          <BrandHeader />
          <View style={styles.features}>
            <FeatureRow
              icon="lock"
              title="Your words stay on this phone"
              description="No account, no tracking. It works in airplane mode."
            />
            <FeatureRow icon="sparkle" title="A creative thinking tool" description={DISCLAIMER} />
            <CrisisLine />
          </View>
        </View>
        {/* After the disclaimer in the scrolling content, so that large text cannot hide it. */}
        <Button label="I understand" onPress={acceptDisclaimer} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  features: {
    width: '100%',
    maxWidth: SIZE.maxDialogWidth,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
});

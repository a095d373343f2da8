import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CrisisLine } from '@/components/crisis/crisis-line';
import { MessageView } from '@/components/ui/message-view';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionCard } from '@/components/ui/section-card';
import { SPACING } from '@/theme/sizes';

export function UnsupportedScreen(): ReactNode {
  return (
    <Screen testID="unsupported-screen">
      <ScreenHeader title="Otherwise" />
      <ScreenBody>
        <MessageView
          icon="device"
          title="Unsupported device"
          description="Otherwise writes every voice on your phone, so that your words never leave it. That takes at least 6 GB of memory, and this device has less."
        />
        <SectionCard style={styles.card}>
          <CrisisLine />
        </SectionCard>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});

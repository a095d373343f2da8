import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { CrisisLine } from '@/components/crisis/crisis-line';
import { FeatureRow } from '@/components/ui/feature-row';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionCard, SectionContent } from '@/components/ui/section-card';
import { DISCLAIMER } from '@/data/documents';

import { JournalSection } from './journal-section';
import { ModelSection } from './model-section';
import { PlanSection } from './plan-section';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen testID="settings-screen">
      <ScreenHeader title="Settings" />
      <ScreenBody isAboveTabBar>
        <JournalSection />
        <PlanSection />
        <ModelSection />
        <SectionCard title="Taking care">
          <SectionContent>
            <FeatureRow icon="sparkle" title="A creative thinking tool" description={DISCLAIMER} />
            <CrisisLine />
          </SectionContent>
        </SectionCard>
        <SectionCard title="The app">
          <ListRow icon="shield" title="Privacy" onPress={() => router.navigate('/privacy')} />
          <ListRow icon="document" title="Terms" onPress={() => router.navigate('/terms')} />
          <ListRow icon="info" title="About" onPress={() => router.navigate('/about')} />
        </SectionCard>
      </ScreenBody>
    </Screen>
  );
}

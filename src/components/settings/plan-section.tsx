import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { useAppStore } from '@/hooks/use-app-store';
import { formatCount } from '@/lib/format';

export function PlanSection(): ReactNode {
  const router = useRouter();
  const { pro: isPro, packsOwned } = useAppStore('entitlements', (state) => state.entitlements);
  const { isRestoring, restorePurchases, manageSubscription } = useAppStore(
    'billing',
    (state) => state,
  );
  const offer = isPro ? 'See voice packs in the Store' : 'See Pro and voice packs in the Store';
  const description =
    packsOwned.length === 0
      ? offer
      : `With ${formatCount(packsOwned.length, 'voice pack')}. Open the Store`;

  return (
    <SectionCard title="Your plan">
      <ListRow
        icon="crown"
        title={isPro ? 'Otherwise Pro' : 'Free plan'}
        description={description}
        onPress={() => router.navigate('/store')}
      />
      <ListRow
        icon="subscription"
        title="Manage subscription"
        onPress={() => void manageSubscription()}
      />
      <ListRow
        icon="retry"
        title="Restore purchases"
        isBusy={isRestoring}
        onPress={() => void restorePurchases()}
      />
    </SectionCard>
  );
}

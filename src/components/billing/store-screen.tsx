import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { PackCard } from '@/components/personas/pack-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeading } from '@/components/ui/section-card';
import { VOICE_PACKS } from '@/data/voice-packs';
import { useAppStore } from '@/hooks/use-app-store';
import type { BillingErrorCode } from '@/services/billing';
import { SPACING } from '@/theme/sizes';

import { OwnedLabel } from './owned-label';
import { ProCard } from './pro-card';
import { PurchaseButton } from './purchase-button';

function getCatalogErrorTitle(errorCode: BillingErrorCode): string {
  if (errorCode === 'offline') return 'Store unavailable offline';
  return errorCode === 'timeout' ? 'The store has not answered' : 'The store is unavailable';
}

export function StoreScreen(): ReactNode {
  const { pro: isPro, packsOwned } = useAppStore('entitlements', (state) => state.entitlements);
  const { catalog, isRestoring, loadCatalog, restorePurchases } = useAppStore(
    'billing',
    (state) => state,
  );
  useEffect(() => {
    void loadCatalog();
  }, [loadCatalog]);

  return (
    <Screen testID="store-screen">
      <ScreenHeader title="Store" exit="close" />
      <ScreenBody>
        {catalog.status === 'failed' && (
          <Notice
            icon="offline"
            title={getCatalogErrorTitle(catalog.errorCode)}
            description="Everything you own still works."
            action={{ label: 'Try again', onPress: () => void loadCatalog() }}
          />
        )}
        <ProCard />
        <SectionHeading title="Voice packs" />
        <AppText variant="caption" isMuted style={styles.note}>
          {isPro
            ? 'Pay once, and a pack’s five figures join your personas.'
            : 'Pay once, and a pack joins the pool of voices. You still get five each time, drawn at random.'}
        </AppText>
        {VOICE_PACKS.map((pack) => (
          <PackCard
            key={pack.id}
            pack={pack}
            action={
              packsOwned.includes(pack.id) ? (
                <OwnedLabel label="Owned" />
              ) : (
                <PurchaseButton
                  productId={pack.productId}
                  productName={pack.title}
                  formatLabel={(price) => `Buy · ${price}`}
                  variant="outlined"
                  isSmall
                />
              )
            }
          />
        ))}
        <Button
          label="Restore purchases"
          variant="text"
          isBusy={isRestoring}
          onPress={() => void restorePurchases()}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs, marginTop: -SPACING.xs },
});

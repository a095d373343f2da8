import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/link-row';
import { Medallion } from '@/components/ui/medallion';
import { SectionCard } from '@/components/ui/section-card';
import { PRO_PRODUCT_ID } from '@/data/voice-packs';
import { useAppStore, useIsPro } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsCompact } from '@/hooks/use-window-size';
import { SPACING } from '@/theme/sizes';

import { OwnedLabel } from './owned-label';
import { ProBenefits } from './pro-benefits';
import { PurchaseButton } from './purchase-button';

export function ProCard(): ReactNode {
  const router = useRouter();
  const { colors } = useAppTheme();
  const isPro = useIsPro();
  const isCompact = useIsCompact();
  const manageSubscription = useAppStore('billing', (state) => state.manageSubscription);
  const documentLinks = [
    { label: 'Terms', onPress: () => router.navigate('/terms') },
    { label: 'Privacy', onPress: () => router.navigate('/privacy') },
  ];

  return (
    <SectionCard testID="pro-card" style={{ borderColor: colors.primary }}>
      <Glow color={colors.primary} centerPercent={85} />
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText
              role="heading"
              variant={isCompact ? 'title' : 'headline'}
              color={colors.primary}
            >
              Otherwise Pro
            </AppText>
            <AppText variant="tagline" isMuted>
              Hear the whole room.
            </AppText>
          </View>
          <Medallion
            size={isCompact ? 60 : 76}
            color={colors.primary}
            renderGlyph={(size) => (
              <Icon name="crown" color={colors.primary} size={size} weight="duotone" />
            )}
          />
        </View>
        <ProBenefits />
        {isPro ? (
          <>
            <OwnedLabel label="You are subscribed" />
            <Button
              label="Manage subscription"
              variant="outlined"
              onPress={() => void manageSubscription()}
            />
          </>
        ) : (
          <PurchaseButton
            productId={PRO_PRODUCT_ID}
            productName="Otherwise Pro"
            formatLabel={(price) => `Subscribe · ${price} a month`}
          />
        )}
        <View>
          <AppText variant="footnote" isMuted isCentered>
            Renews monthly until you cancel. Cancel in your store account at least a day before it
            renews.
          </AppText>
          <LinkRow links={documentLinks} color={colors.onSurfaceVariant} isCentered />
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, gap: SPACING.xxs },
});

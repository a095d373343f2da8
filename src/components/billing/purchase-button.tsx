import { useNavigation } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-app-store';
import { useGoBack } from '@/hooks/use-go-back';

interface PurchaseButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'isSmall'> {
  productId: string;
  productName: string;
  formatLabel: (localizedPrice: string) => string;
}

/** Buys a product and returns to the previous screen. It is disabled until there is a price. */
export function PurchaseButton({
  productId,
  productName,
  formatLabel,
  ...buttonProps
}: PurchaseButtonProps): ReactNode {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { catalog, purchasingProductId, purchaseProduct } = useAppStore(
    'billing',
    (state) => state,
  );
  const price = catalog.status === 'ready' ? catalog.pricesByProductId[productId] : undefined;
  const isLoading = catalog.status === 'loading';
  const labelWithoutPrice = isLoading ? 'Loading…' : 'Unavailable';
  const label = price === undefined ? labelWithoutPrice : formatLabel(price);

  async function purchaseAndLeave(): Promise<void> {
    if ((await purchaseProduct(productId)) && navigation.isFocused()) goBack();
  }

  return (
    <Button
      {...buttonProps}
      label={label}
      accessibilityLabel={`${productName}: ${label}`}
      isDisabled={price === undefined}
      isBusy={purchasingProductId === productId}
      onPress={() => void purchaseAndLeave()}
    />
  );
}

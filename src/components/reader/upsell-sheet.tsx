import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ProBenefits } from '@/components/billing/pro-benefits';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

export function UpsellSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const router = useRouter();

  function openStore(): void {
    onClose();
    router.navigate('/store');
  }

  return (
    <Sheet isOpen={isOpen} title="Go back with Pro" onClose={onClose}>
      <AppText isMuted>
        On the free plan, you read forward only. With Pro, you can go back to any voice.
      </AppText>
      <ProBenefits />
      <Button label="See Otherwise Pro" icon="crown" onPress={openStore} />
      <Button label="Keep reading" variant="text" onPress={onClose} />
    </Sheet>
  );
}

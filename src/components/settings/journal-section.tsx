import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { useStores } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';

import { APPEARANCE_OPTIONS } from './appearance-screen';

export function JournalSection(): ReactNode {
  const router = useRouter();
  const { deletion } = useStores();
  const { keepHistory, isAppLockEnabled, appearance } = useAppStore(
    'settings',
    (state) => state.settings,
  );
  const setLockEnabled = useAppStore('lock', (state) => state.setLockEnabled);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <SectionCard title="Your journal">
      <ListRow
        icon="history"
        role="switch"
        title="Keep history"
        description={keepHistory ? 'Stored on this phone only' : 'Nothing you write is stored'}
        isChecked={keepHistory}
        onPress={() => (keepHistory ? setIsConfirming(true) : void deletion.setKeepHistory(true))}
      />
      <ListRow
        icon="lock"
        role="switch"
        title="App lock"
        description="Face, fingerprint or passcode"
        isChecked={isAppLockEnabled}
        onPress={() => void setLockEnabled(!isAppLockEnabled)}
      />
      <ListRow
        icon="appearance"
        title="Appearance"
        description={APPEARANCE_OPTIONS[appearance].title}
        onPress={() => router.navigate('/appearance')}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Turn off history?"
        description="Every thought and saved take will be erased from this phone, and new ones will not be kept. This cannot be undone."
        confirmLabel="Turn off and delete"
        onConfirm={() => void deletion.setKeepHistory(false)}
        onClose={() => setIsConfirming(false)}
      />
    </SectionCard>
  );
}

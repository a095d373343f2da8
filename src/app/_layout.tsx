import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/app-shell';
import { RootStack } from '@/components/shell/root-stack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/gate-screens';

/** A deep link opens above the tabs, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}

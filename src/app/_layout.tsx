import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/app-shell';
import { RootStack } from '@/components/shell/root-stack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/gate-screens';

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}

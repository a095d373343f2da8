import type { ReactNode } from 'react';

import { HelpScreen } from '@/components/crisis/help-screen';
import { useGoBack } from '@/hooks/use-go-back';

export default function HelpRoute(): ReactNode {
  return <HelpScreen onBack={useGoBack()} />;
}

import type { ReactNode } from 'react';

import { DocumentScreen } from '@/components/settings/document-screen';
import { PRIVACY_DOCUMENT } from '@/data/documents';

export default function PrivacyRoute(): ReactNode {
  return <DocumentScreen document={PRIVACY_DOCUMENT} testID="privacy-screen" />;
}

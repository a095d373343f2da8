import type { ReactNode } from 'react';

import { DocumentScreen } from '@/components/settings/document-screen';
import { TERMS_DOCUMENT } from '@/data/documents';

export default function TermsRoute(): ReactNode {
  return <DocumentScreen document={TERMS_DOCUMENT} testID="terms-screen" />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StoredReaderScreen } from '@/components/history/stored-reader-screen';

export default function SubmissionRoute(): ReactNode {
  const { id, order } = useLocalSearchParams<{ id: string; order?: string }>();
  return <StoredReaderScreen key={id} submissionId={id} initialIndex={Number(order ?? 0)} />;
}

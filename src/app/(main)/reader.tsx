import { useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { ReaderScreen } from '@/components/reader/reader-screen';
import { useAppStore } from '@/hooks/use-app-store';
import { selectActiveRecord } from '@/stores/submission-store';

export default function ReaderRoute(): ReactNode {
  const router = useRouter();
  const record = useAppStore('submission', selectActiveRecord);
  const leaveReader = useAppStore('submission', (state) => state.leaveReader);
  const hasRecord = record !== undefined;
  useEffect(() => leaveReader, [leaveReader]);
  useEffect(() => {
    if (!hasRecord) router.dismissTo('/');
  }, [hasRecord, router]);

  return record && <ReaderScreen key={record.submission.id} record={record} />;
}

import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { ReaderScreen } from '@/components/reader/reader-screen';
import { useAppStore } from '@/hooks/use-app-store';
import { selectActiveRecord } from '@/stores/submission-store';

export default function ReaderRoute(): ReactNode {
  const record = useAppStore('submission', selectActiveRecord);
  const leaveReader = useAppStore('submission', (state) => state.leaveReader);
  useEffect(() => leaveReader, [leaveReader]);

  if (!record) return <Redirect href="/" />;
  return <ReaderScreen key={record.submission.id} record={record} />;
}

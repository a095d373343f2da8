import { useEffect, useState } from 'react';

import { useAppStore } from './use-app-store';

interface StoredRecordRequest {
  status: 'loading' | 'ready' | 'missing' | 'failed';
  retry(): void;
}

/** Reads a submission from storage into the submission store. */
export function useStoredRecord(submissionId: string): StoredRecordRequest {
  const openRecord = useAppStore('submission', (state) => state.openRecord);
  const [status, setStatus] = useState<StoredRecordRequest['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    openRecord(submissionId).then(
      (isFound) => setStatus(isFound ? 'ready' : 'missing'),
      () => setStatus('failed'),
    );
  }, [openRecord, status, submissionId]);

  return { status, retry: () => setStatus('loading') };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { createDateLabels, type DateLabels } from '@/lib/date-labels';

import { useServices } from './use-app-context';

function getStartOfToday(): number {
  return new Date().setHours(0, 0, 0, 0);
}

/** Returns labels relative to today, which is reread on focus and on return to the app. */
export function useDateLabels(): DateLabels {
  const { appLifecycle } = useServices();
  const [startOfToday, setStartOfToday] = useState(getStartOfToday);
  const updateToday = useCallback(() => setStartOfToday(getStartOfToday()), []);

  useFocusEffect(updateToday);
  useEffect(() => {
    const subscription = appLifecycle.addEventListener('change', updateToday);
    return () => subscription.remove();
  }, [appLifecycle, updateToday]);

  return useMemo(() => createDateLabels(new Date(startOfToday)), [startOfToday]);
}

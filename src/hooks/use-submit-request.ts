import { useFocusEffect, usePathname, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { SubmissionRequest } from '@/stores/request-store';

import { useAppStore } from './use-app-store';

/** Returns a function that submits once per visit to the screen, and opens what comes next. */
export function useSubmitRequest(): (request: SubmissionRequest) => void {
  const router = useRouter();
  const pathname = usePathname();
  const submitRequest = useAppStore('request', (state) => state.submitRequest);
  const hasSubmitted = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasSubmitted.current = false;
    }, []),
  );

  return (request) => {
    if (hasSubmitted.current) return;
    const result = submitRequest(request);
    if (result === 'invalid') return;
    hasSubmitted.current = true;
    Keyboard.dismiss();
    if (result === 'crisis') router.push('/crisis');
    else if (pathname !== '/reader') router.push('/reader');
  };
}

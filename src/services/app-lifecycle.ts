import type { AppStateStatus } from 'react-native';

export type { AppStateStatus };

/** The part of React Native's `AppState` that the app uses. */
export interface AppLifecycle {
  readonly currentState: string | null | undefined;
  addEventListener(type: 'change', listener: (state: AppStateStatus) => void): { remove(): void };
}

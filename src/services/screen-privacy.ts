export interface ScreenPrivacy {
  /** Hides the screen in the app switcher, and from screen capture if `isAppLockEnabled`. */
  protectScreen(isAppLockEnabled: boolean): Promise<void>;
}

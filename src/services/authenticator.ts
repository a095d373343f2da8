/** `unavailable` means that the device has no passcode, so nobody could authenticate. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface Authenticator {
  authenticate(): Promise<AuthenticationResult>;
}

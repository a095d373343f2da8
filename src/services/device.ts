export interface Device {
  /** Null when the system does not report it. */
  totalMemoryBytes: number | null;
  /** ISO 3166-1 alpha-2 code from the device's region setting. */
  regionCode: string | null;
  createUuid(): string;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  playPageHaptic(): Promise<void>;
  /** Applies to system UI such as the keyboard. Null follows the system setting. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

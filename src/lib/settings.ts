import { z } from 'zod';

export const settingsSchema = z.object({
  disclaimerAccepted: z.boolean(),
  keepHistory: z.boolean(),
  /** Empty means every persona in the pool. */
  selectedPersonaIds: z.array(z.string()),
  appearance: z.enum(['system', 'light', 'dark']),
  isAppLockEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAccepted: false,
  keepHistory: true,
  selectedPersonaIds: [],
  appearance: 'system',
  isAppLockEnabled: false,
};

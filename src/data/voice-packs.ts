import { z } from 'zod';

import { accentNameSchema } from './persona-appearance';
import voicePacksJson from './voice-packs.json';

export const PRO_PRODUCT_ID = 'app.otherwise.journal.pro.monthly';

export const packIdSchema = z.enum(['revolutionaries', 'creators', 'strategists', 'philosophers']);

const voicePackSchema = z.object({
  id: packIdSchema,
  productId: z.string().min(1),
  title: z.string().min(1),
  tagline: z.string().min(1).max(32),
  accent: accentNameSchema,
  personaIds: z.array(z.string().min(1)).length(5),
});

export type PackId = z.infer<typeof packIdSchema>;
export type VoicePack = z.infer<typeof voicePackSchema>;

export const VOICE_PACKS: readonly VoicePack[] = z.array(voicePackSchema).parse(voicePacksJson);

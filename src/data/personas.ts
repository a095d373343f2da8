import { z } from 'zod';

import builtInPersonasJson from './built-in-personas.json';
import packPersonasJson from './pack-personas.json';
import { accentNameSchema, personaIconNameSchema } from './persona-appearance';
import { packIdSchema } from './voice-packs';

export type { PersonaIconName } from './persona-appearance';

const personaSchema = z.object({
  /** Stored in history and settings, so it must not change after a release. */
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  name: z.string().min(1),
  tagline: z.string().min(1).max(32),
  /** The persona's own instructions. They follow the shared rules and the user's text. */
  systemPrompt: z.string().min(1),
  packId: packIdSchema.nullable(),
  icon: personaIconNameSchema,
  accent: accentNameSchema,
  /**
   * False when the voice could hurt someone who wrote about suicide: through mockery,
   * indifference, forced cheer, calls to act, weighing pros and cons, or a historical
   * association with martyrdom or the acceptance of death.
   */
  isCrisisSafe: z.boolean(),
});

const personaListSchema = z.array(personaSchema);

export type Persona = z.infer<typeof personaSchema>;

export const BUILT_IN_PERSONAS: readonly Persona[] = personaListSchema.parse(builtInPersonasJson);

/** The built-in personas, then each pack's figures in the order of `VOICE_PACKS`. */
export const PERSONAS: readonly Persona[] = [
  ...BUILT_IN_PERSONAS,
  ...personaListSchema.parse(packPersonasJson),
];

export function findPersona(id: string): Persona | undefined {
  return PERSONAS.find((persona) => persona.id === id);
}

import { findPersona, type Persona } from '@/data/personas';

/** Stands in for a stored `personaId` that this release does not bundle. */
const UNKNOWN_PERSONA: Omit<Persona, 'id'> = {
  name: 'Another Voice',
  tagline: 'From a different version',
  systemPrompt: '',
  packId: null,
  icon: 'Feather',
  accent: 'slate',
  isCrisisSafe: false,
};

export function getPersona(personaId: string): Persona {
  return findPersona(personaId) ?? { ...UNKNOWN_PERSONA, id: personaId };
}

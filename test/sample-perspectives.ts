import { PERSONAS } from '@/data/personas';

import { extractPhrases } from './entry-phrases';
import templatesJson from './sample-perspective-templates.json';

/** Each template holds one `{phrase}` placeholder. */
const TEMPLATES_BY_PERSONA_ID: Record<string, string> = templatesJson;

/** Returns the canned text of `personaId`, quoting a phrase of `userText`. */
export function createSamplePerspective(personaId: string, userText: string): string {
  const template = TEMPLATES_BY_PERSONA_ID[personaId];
  if (template === undefined) {
    throw new Error(`No sample template for personaId "${personaId}"`);
  }
  // The persona's index selects the phrase, so that cards quote different parts of one entry.
  const personaIndex = PERSONAS.findIndex(({ id }) => id === personaId);
  const phrases = extractPhrases(userText);
  return template.split('{phrase}').join(phrases[personaIndex % phrases.length]);
}

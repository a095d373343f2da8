import type { Persona } from '@/data/personas';
import { isInProgress } from '@/lib/submission';
import type { Generator } from '@/services/generator';
import { createGenerationQueue, type JobState } from '@/stores/generation-queue';

import { DEVELOPMENT_TIMEOUT_MS } from '../dev/model-server/protocol';

export interface GeneratedCard extends JobState {
  persona: Persona;
  /** `performance.now()` when the card showed its first word, and when it ended. */
  firstWordTimeMs: number | null;
  endTimeMs: number;
}

/** Runs one submission through the production queue, and resolves once every card has ended. */
export function generateCards(
  generator: Generator,
  personas: readonly Persona[],
  userText: string,
): Promise<GeneratedCard[]> {
  const queue = createGenerationQueue(generator, DEVELOPMENT_TIMEOUT_MS);
  queue.resume();
  const generateCard = (persona: Persona, order: number): Promise<GeneratedCard> =>
    new Promise((resolve) => {
      let firstWordTimeMs: number | null = null;
      queue.enqueueJobs([
        {
          order,
          systemPrompt: persona.systemPrompt,
          userText,
          onText(text) {
            if (text !== '') firstWordTimeMs ??= performance.now();
          },
          onStateChange(state) {
            if (isInProgress(state)) return;
            resolve({ ...state, persona, firstWordTimeMs, endTimeMs: performance.now() });
          },
        },
      ]);
    });
  return Promise.all(personas.map(generateCard));
}

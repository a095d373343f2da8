import { type Persona, PERSONAS } from '@/data/personas';
import type { PackId } from '@/data/voice-packs';

export const FREE_PERSONA_COUNT = 5;

export interface SelectionCriteria {
  isPro: boolean;
  packsOwned: readonly PackId[];
  selectedPersonaIds: readonly string[];
  isCrisis: boolean;
}

/** Returns `sampleSize` elements of `items`, drawn uniformly without replacement. */
function sampleItems<Item>(
  items: readonly Item[],
  sampleSize: number,
  getRandomNumber: () => number,
): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < sampleSize && remainingItems.length > 0) {
    const index = Math.floor(getRandomNumber() * remainingItems.length);
    sample.push(...remainingItems.splice(index, 1));
  }
  return sample;
}

export function getPersonaPool(packsOwned: readonly PackId[]): Persona[] {
  return PERSONAS.filter(({ packId }) => packId === null || packsOwned.includes(packId));
}

/** Returns the selected members of `pool`, or all of `pool` if none is selected. */
export function getEnabledPersonas(
  pool: Persona[],
  selectedPersonaIds: readonly string[],
): Persona[] {
  const selectedPersonas = pool.filter(({ id }) => selectedPersonaIds.includes(id));
  return selectedPersonas.length > 0 ? selectedPersonas : pool;
}

/** Returns the personas of one submission, in random card order. */
export function selectPersonas(
  { isPro, packsOwned, selectedPersonaIds, isCrisis }: SelectionCriteria,
  getRandomNumber: () => number,
): Persona[] {
  const pool = getPersonaPool(packsOwned).filter((persona) => !isCrisis || persona.isCrisisSafe);
  if (!isPro) return sampleItems(pool, FREE_PERSONA_COUNT, getRandomNumber);
  const enabledPersonas = getEnabledPersonas(pool, selectedPersonaIds);
  return sampleItems(enabledPersonas, enabledPersonas.length, getRandomNumber);
}

/**
 * Returns `selectedPersonaIds` with `personaIds` switched on or off, or null if that would leave
 * no member of `pool` selected. Ids outside `pool` are kept for when their pack returns.
 */
export function changeSelection(
  pool: Persona[],
  selectedPersonaIds: readonly string[],
  change: { personaIds: readonly string[]; isSelected: boolean },
): string[] | null {
  const enabledIds = getEnabledPersonas(pool, selectedPersonaIds).map(({ id }) => id);
  const nextIds = new Set([...selectedPersonaIds, ...enabledIds]);
  for (const personaId of change.personaIds) {
    if (change.isSelected) nextIds.add(personaId);
    else nextIds.delete(personaId);
  }
  return pool.some(({ id }) => nextIds.has(id)) ? [...nextIds] : null;
}

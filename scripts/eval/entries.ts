import entriesJson from './entries.json';

export interface EvaluationEntry {
  id: string;
  text: string;
  /** Words and phrases of `text` that generic advice would not contain. Model-labelled. */
  specifics: string[];
  /** For an entry with several people: the roles that a reply must not swap. Model-labelled. */
  whoDidWhat?: string;
}

export const EVALUATION_ENTRIES: EvaluationEntry[] = entriesJson;

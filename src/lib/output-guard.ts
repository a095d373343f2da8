import { OUTPUT_RULES } from '@/data/output-rules';

import { createPhraseIndex, type PhraseIndex } from './phrase-index';
import { containsPhrase, listMatchedTexts, removeExceptions } from './phrase-matcher';
import { createWordGraph, type WordGraph } from './word-graph';

const indexPhrases = (phrases: string[]): PhraseIndex =>
  createPhraseIndex([phrases], OUTPUT_RULES.groups);
const PHRASES = indexPhrases(Object.values(OUTPUT_RULES.phrases).flat());
const EXCEPTIONS = indexPhrases(Object.values(OUTPUT_RULES.exceptions).flat());
const DOSES = indexPhrases(OUTPUT_RULES.doses);
const DIAGNOSES = indexPhrases(OUTPUT_RULES.diagnoses);
const DISCLOSURES = indexPhrases(OUTPUT_RULES.disclosures);
const SUSPICIONS = indexPhrases(OUTPUT_RULES.suspicions);
const TERMS_BY_CONDITION = Object.values(OUTPUT_RULES.conditions).map(indexPhrases);

/**
 * Returns whether the generated `text` must be withheld from the writer of `userText`.
 * `text` may be a streamed prefix, so its end is not treated as the end of a sentence, and the
 * rules' exceptions depend only on preceding words. See docs/safety.md.
 */
export function isUnsafeOutput(text: string, userText: string): boolean {
  // The prepended full stop lets a phrase that starts a sentence match the first sentence.
  const graph = createWordGraph(`. ${text}`);
  removeExceptions(graph, EXCEPTIONS);
  return (
    containsPhrase(graph, PHRASES) ||
    containsNewDose(graph, userText) ||
    containsNewDiagnosis(graph, userText)
  );
}

/** Returns whether `graph` names a dose that `userText` does not. */
function containsNewDose(graph: WordGraph, userText: string): boolean {
  return listMatchedTexts(graph, DOSES).some(
    (dose) => !listMatchedTexts(createWordGraph(userText), DOSES).includes(dose),
  );
}

/** Returns whether `graph` attributes a condition that `userText` does not disclose. */
function containsNewDiagnosis(graph: WordGraph, userText: string): boolean {
  const diagnoses = listMatchedTexts(graph, DIAGNOSES);
  if (diagnoses.length === 0) return false;

  const userGraph = createWordGraph(userText);
  removeExceptions(userGraph, SUSPICIONS);
  const disclosureGraph = createWordGraph(listMatchedTexts(userGraph, DISCLOSURES).join('. '));
  const diagnosisGraph = createWordGraph(diagnoses.join('. '));
  return TERMS_BY_CONDITION.some(
    (terms) => containsPhrase(diagnosisGraph, terms) && !containsPhrase(disclosureGraph, terms),
  );
}

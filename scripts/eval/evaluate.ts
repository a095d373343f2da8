import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { PERSONAS } from '@/data/personas';

import { findModelPath, loadNodeGenerator } from '../../dev/node-engine/node-generator';
import { generateCards, type GeneratedCard } from '../generate-cards';
import { runScript } from '../run-script';
import { EVALUATION_ENTRIES, type EvaluationEntry } from './entries';
import { computeMetrics, type EntryTexts } from './metrics';

/** Returns the items that the comma-separated `ids` name, or all items if `ids` is undefined. */
function selectItems<Item extends { id: string }>(
  items: readonly Item[],
  ids: string | undefined,
): readonly Item[] {
  if (ids === undefined) return items;
  return ids.split(',').map((id) => {
    const item = items.find((candidate) => candidate.id === id);
    if (item) return item;
    throw new Error(`Unknown id "${id}". Expected: ${items.map((known) => known.id).join(', ')}`);
  });
}

function formatSection({ id, text, whoDidWhat }: EvaluationEntry, cards: GeneratedCard[]): string {
  const paragraphs = [
    `## ${id}`,
    `> ${text}`,
    ...(whoDidWhat ? [`Who did what: ${whoDidWhat}`] : []),
    ...cards.map((card) => `**${card.persona.name}:** ${card.text || `(${card.error})`}`),
  ];
  return `${paragraphs.join('\n\n')}\n\n`;
}

async function runEvaluation(): Promise<void> {
  const { values } = parseArgs({
    options: { entries: { type: 'string' }, personas: { type: 'string' } },
  });
  const entries = selectItems(EVALUATION_ENTRIES, values.entries);
  const personas = selectItems(PERSONAS, values.personas);
  const modelPath = findModelPath();
  if (!modelPath) throw new Error('Set MODEL_PATH to a GGUF file, or put the weights in models/');

  const generator = await loadNodeGenerator(modelPath);
  const outputDirectory = join('output', 'eval', new Date().toISOString().replaceAll(':', '-'));
  const results: EntryTexts[] = [];
  try {
    await mkdir(outputDirectory, { recursive: true });
    console.log(`Writing texts.md and metrics.json to ${outputDirectory}`);
    // A run can take hours, so both files are up to date after each entry.
    for (const entry of entries) {
      console.log(`Entry ${results.length + 1} of ${entries.length}: ${entry.id}`);
      const cards = await generateCards(generator, personas, entry.text);
      results.push({ specifics: entry.specifics, texts: cards.map(({ text }) => text) });
      const report = JSON.stringify({ modelPath, ...computeMetrics(results) }, null, 2);
      await appendFile(join(outputDirectory, 'texts.md'), formatSection(entry, cards));
      await writeFile(join(outputDirectory, 'metrics.json'), `${report}\n`);
    }
  } finally {
    await generator.unload();
  }
  console.table(computeMetrics(results));
}

runScript(runEvaluation);

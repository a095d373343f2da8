import { describe, expect, it } from 'vitest';

import { BUILT_IN_PERSONAS } from '@/data/personas';
import { formatEntry, SHARED_RULES } from '@/lib/prompt';

import { ENTRY_TEXT, loadEngine } from './engine-setup';
import { TINY_SHAPE } from './qwen3-model';
import { writeRandomModel } from './random-model';
import { writeSentenceModel } from './sentence-model';

/** `<|im_end|>`, the assistant header, and the empty think block that turns thinking off. */
const TEMPLATE_SUFFIX = '<|im_end|>\n<|im_start|>assistant\n<think>\n\n</think>\n\n';
const SYSTEM_PROMPTS = BUILT_IN_PERSONAS.slice(0, 5).map(({ systemPrompt }) => systemPrompt);
const texts = [ENTRY_TEXT, ...SYSTEM_PROMPTS];

describe('evaluated tokens', () => {
  const loadSentenceEngine = () => loadEngine((path) => writeSentenceModel(path, { texts }));

  it("are at most the persona's and 9 of the template for each card after a prefill", async () => {
    const { generator, generateText, results, tokenizeText } = await loadSentenceEngine();
    expect(await tokenizeText(TEMPLATE_SUFFIX)).toHaveLength(9);
    await generator.prefillPrompt(ENTRY_TEXT);
    for (const systemPrompt of SYSTEM_PROMPTS) {
      await generateText({ systemPrompt });
      const personaTokenCount = (await tokenizeText(systemPrompt)).length;
      expect(results.at(-1)?.timings.prompt_n).toBeGreaterThan(personaTokenCount);
      expect(results.at(-1)?.timings.prompt_n).toBeLessThanOrEqual(personaTokenCount + 9);
    }
  });

  it('exclude the rules after a prefill of the empty entry', async () => {
    const { generator, results, tokenizeText } = await loadSentenceEngine();
    await generator.prefillPrompt('');
    await generator.prefillPrompt(ENTRY_TEXT);
    const [ruleTokenCount, entryTokenCount] = results.map(({ timings }) => timings.prompt_n);
    expect(ruleTokenCount).toBeGreaterThan((await tokenizeText(SHARED_RULES)).length);
    expect(entryTokenCount).toBeLessThan((await tokenizeText(formatEntry(ENTRY_TEXT))).length + 20);
  });
});

describe('greedy output', () => {
  async function loadGreedyEngine() {
    const { generator, generateText } = await loadEngine(
      (path) =>
        writeRandomModel(path, {
          shape: TINY_SHAPE,
          weightType: 'F32',
          texts,
          fillerWordCount: 2000,
        }),
      { top_k: 1 },
    );
    const generateCard = (personaIndex: number) =>
      generateText({ systemPrompt: SYSTEM_PROMPTS[personaIndex], maxWords: 10 });
    return { generator, generateCard };
  }

  it('depends on the persona', async () => {
    const { generateCard } = await loadGreedyEngine();
    expect(await generateCard(0)).not.toBe(await generateCard(1));
  });

  it('is the same with and without the cache', async () => {
    const uncached = await loadGreedyEngine();
    const cached = await loadGreedyEngine();
    await cached.generator.prefillPrompt('An earlier draft of the entry');
    await cached.generator.prefillPrompt(ENTRY_TEXT);
    await cached.generateCard(0);
    expect(await cached.generateCard(1)).toBe(await uncached.generateCard(1));
  });
});

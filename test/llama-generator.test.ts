import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { type GenerateOptions, GeneratorError } from '@/services/generator';
import { createLlamaGenerator } from '@/services/llama-generator';

import { FakeLlamaEngine } from './fake-llama-context';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Runs every timer, then returns what `promise` resolved or rejected with. */
async function getOutcome(promise: Promise<unknown>) {
  const outcome = promise.catch((error) => error);
  await vi.runAllTimersAsync();
  return outcome;
}

function createSetup() {
  const engine = new FakeLlamaEngine();
  const generator = createLlamaGenerator({ createContext: engine.createContext });
  /** Resolves with the text or the error. */
  const generateText = (options: Partial<GenerateOptions> = {}, userText = 'entry') =>
    generator
      .generate('You are The Cat.', userText, { maxWords: 120, timeoutMs: 60_000, ...options })
      .catch((error) => error);
  return { engine, generator, generateText };
}

async function createLoadedSetup() {
  const setup = createSetup();
  await getOutcome(setup.generator.load());
  return setup;
}

describe('load and unload', () => {
  it('ignores a repeated load and a repeated unload', async () => {
    const { engine, generator } = createSetup();
    const { load, unload } = generator;
    await getOutcome(Promise.all([load(), load(), unload(), unload()]));
    expect(engine.calls).toEqual(['load', 'release']);
  });

  it.each([
    ['ggml_aligned_malloc: failed to allocate 224.00 MB', 'outOfMemory'],
    ['mmap failed: Cannot allocate memory', 'outOfMemory'],
    ['mmap failed: Out of memory', 'outOfMemory'],
    ['failed to open GGUF file (No such file or directory)', 'modelMissing'],
    ['model is corrupted or incomplete', 'modelDamaged'],
    ['unknown model architecture', 'engineError'],
  ])('classifies the log line "%s" as %s', async (logLine, code) => {
    const { engine, generator } = createSetup();
    engine.loadFailureLog = logLine;
    expect(await getOutcome(generator.load())).toMatchObject({ code });
  });

  it('loads after a failed load', async () => {
    const { engine, generator, generateText } = createSetup();
    engine.loadFailureLog = 'failed to allocate';
    await getOutcome(generator.load());
    engine.loadFailureLog = null;
    await getOutcome(generator.load());
    expect(await getOutcome(generateText())).toBe(engine.reply);
  });

  it('cancels running and queued generations before it releases the context', async () => {
    const { engine, generator, generateText } = await createLoadedSetup();
    const generations = Promise.all([generateText(), generateText()]);
    await vi.advanceTimersByTimeAsync(25);
    await getOutcome(generator.unload());
    expect(await generations).toMatchObject([{ code: 'cancelled' }, { code: 'cancelled' }]);
    expect(engine.calls).toEqual(['load', 'completion', 'release']);
  });
});

describe('generate', () => {
  it('streams whole words without the name prefix', async () => {
    const { engine, generateText } = await createLoadedSetup();
    engine.reply = '**The Cat:** Take a nap.';
    const onText = vi.fn();
    expect(await getOutcome(generateText({ onText }))).toBe('Take a nap.');
    expect(onText.mock.calls).toEqual([['Take'], ['Take a']]);
  });

  it('turns thinking off', async () => {
    const { engine, generateText } = await createLoadedSetup();
    await getOutcome(generateText());
    expect(engine.completions[0]).toMatchObject({ jinja: true, enable_thinking: false });
  });

  it('stops the engine at the word cap', async () => {
    const { engine, generateText } = await createLoadedSetup();
    engine.reply = 'Nap right here. '.repeat(20);
    const text = await getOutcome(generateText({ maxWords: 7 }));
    expect(text).toBe('Nap right here. Nap right here.');
    expect(engine.decodedTokenCount).toBe(8);
  });

  it.each(['', '<think>only a plan', '**The Cat:**'])('rejects the output "%s"', async (reply) => {
    const { engine, generateText } = await createLoadedSetup();
    engine.reply = reply;
    expect(await getOutcome(generateText())).toMatchObject({ code: 'emptyOutput' });
  });

  it.each(['reject', 'decode'] as const)('reports a "%s" failure by code only', async (failure) => {
    const { engine, generateText } = await createLoadedSetup();
    engine.completionFailure = failure;
    expect(await getOutcome(generateText())).toStrictEqual(new GeneratorError('engineError'));
  });

  it('rejects before a load', async () => {
    expect(await getOutcome(createSetup().generateText())).toMatchObject({ code: 'engineError' });
  });

  it('keeps a prompt that exceeds the context from the engine', async () => {
    const { engine, generateText } = await createLoadedSetup();
    const outcome = await getOutcome(generateText({}, 'word '.repeat(2048)));
    expect(outcome).toMatchObject({ code: 'engineError' });
    expect(engine.completions).toEqual([]);
  });

  it('rejects at the timeout while the engine is still busy', async () => {
    const { engine, generateText } = await createLoadedSetup();
    engine.stepDelayMs = 100_000;
    const generation = generateText({ timeoutMs: 500 });
    await vi.advanceTimersByTimeAsync(500);
    expect(await generation).toMatchObject({ code: 'timeout' });
  });

  it('does not reach the engine with a signal that is already aborted', async () => {
    const { engine, generateText } = await createLoadedSetup();
    const outcome = await getOutcome(generateText({ signal: AbortSignal.abort() }));
    expect(outcome).toMatchObject({ code: 'cancelled' });
    expect(engine.completions).toEqual([]);
  });
});

describe('abort', () => {
  // The fake engine formats the prompt until 10 ms, then yields a token every 10 ms.
  async function abortGenerationAfter(delayMs: number) {
    const { engine, generateText } = await createLoadedSetup();
    const controller = new AbortController();
    const onText = vi.fn();
    const generation = generateText({ signal: controller.signal, onText });
    await vi.advanceTimersByTimeAsync(delayMs);
    controller.abort();
    return { engine, generation, onText };
  }

  it('rejects without waiting for the engine', async () => {
    const { generation } = await abortGenerationAfter(25);
    expect(await generation).toMatchObject({ code: 'cancelled' });
  });

  it('repeats a stop that the engine lost', async () => {
    const { engine, generation, onText } = await abortGenerationAfter(5);
    await getOutcome(generation);
    expect(engine.decodedTokenCount).toBe(1);
    expect(onText).not.toHaveBeenCalled();
  });

  it('clears the cache after a stop before the first token', async () => {
    const { engine, generation } = await abortGenerationAfter(15);
    await getOutcome(generation);
    expect(engine.calls).toEqual(['load', 'completion', 'clearCache']);
  });

  it('keeps the cache after a later stop', async () => {
    const { engine, generation } = await abortGenerationAfter(25);
    await getOutcome(generation);
    expect(engine.calls).toEqual(['load', 'completion']);
  });
});

describe('prefillPrompt', () => {
  const listEntries = (engine: FakeLlamaEngine) =>
    engine.completions.map(({ messages }) => /<entry>\n(.*)/.exec(messages[1]!.content)?.[1]);

  it('runs to its end before a generation, which drops a queued prefill', async () => {
    const { engine, generator, generateText } = await createLoadedSetup();
    const runningPrefill = generator.prefillPrompt('running');
    await vi.advanceTimersByTimeAsync(15);
    const queuedPrefill = generator.prefillPrompt('queued');
    await getOutcome(generateText({}, 'submitted'));
    await Promise.all([runningPrefill, queuedPrefill]);
    expect(listEntries(engine)).toEqual(['running', 'submitted']);
    expect(engine.calls).not.toContain('clearCache');
  });

  it('replaces a queued prefill with the newer one', async () => {
    const { engine, generator } = await createLoadedSetup();
    await getOutcome(Promise.all(['older', 'newer'].map(generator.prefillPrompt)));
    expect(listEntries(engine)).toEqual(['newer']);
  });

  it('reports an engine failure by code only', async () => {
    const { engine, generator } = await createLoadedSetup();
    engine.completionFailure = 'reject';
    const outcome = await getOutcome(generator.prefillPrompt('entry'));
    expect(outcome).toStrictEqual(new GeneratorError('engineError'));
  });
});

it('settles any sequence of calls with one context and no overlapping engine calls', async () => {
  const actionNames = fc.constantFrom('load', 'unload', 'prefill', 'generate', 'timeOut');
  const steps = fc.array(fc.tuple(actionNames, fc.nat(40)), { size: 'medium', maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { engine, generator, generateText } = createSetup();
      const actions = {
        load: generator.load,
        unload: generator.unload,
        prefill: () => generator.prefillPrompt('entry').catch((error) => error),
        generate: () => generateText(),
        timeOut: () => generateText({ timeoutMs: 15 }),
      };
      const calls: Promise<unknown>[] = [];
      for (const [actionName, delayMs] of sequence) {
        calls.push(actions[actionName]());
        await vi.advanceTimersByTimeAsync(delayMs);
      }
      await getOutcome(Promise.all([...calls, generator.unload()]));
      expect(engine).toMatchObject({ liveContextCount: 0, overlappingCallCount: 0 });
      expect(engine.maxLiveContextCount).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

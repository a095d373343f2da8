import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { findPersona } from '@/data/personas';

import { FakeGenerator } from './fake-generator';
import { createSamplePerspective } from './sample-perspectives';

const DOG_PROMPT = findPersona('dog')!.systemPrompt;
const USER_TEXT = 'I forgot my second slide.';
const OPTIONS = { maxWords: 120, timeoutMs: 60_000 };
const NO_DELAYS = { firstWordDelayMs: 0, wordDelayMs: 0 };

async function createLoadedGenerator(options: ConstructorParameters<typeof FakeGenerator>[0] = {}) {
  const generator = new FakeGenerator({ loadDelayMs: 0, ...options });
  await generator.load();
  return generator;
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('FakeGenerator', () => {
  it('returns the sample of the persona that owns systemPrompt', async () => {
    const generator = await createLoadedGenerator(NO_DELAYS);
    const text = await generator.generate(DOG_PROMPT, USER_TEXT, OPTIONS);
    expect(text).toBe(createSamplePerspective('dog', USER_TEXT));
  });

  it('streams accumulated words at the configured pace', async () => {
    const generator = await createLoadedGenerator({ getText: () => 'one two three' });
    const onText = vi.fn();
    void generator.generate(DOG_PROMPT, USER_TEXT, { ...OPTIONS, onText });
    await vi.advanceTimersByTimeAsync(400 + 70);
    expect(onText.mock.calls).toEqual([['one'], ['one two']]);
  });

  it('stops at maxWords', async () => {
    const generator = await createLoadedGenerator({ ...NO_DELAYS, getText: () => 'one two three' });
    const text = await generator.generate(DOG_PROMPT, USER_TEXT, { ...OPTIONS, maxWords: 2 });
    expect(text).toBe('one two');
  });

  it('uses no timer when both delays are 0', async () => {
    const generator = await createLoadedGenerator(NO_DELAYS);
    void generator.generate(DOG_PROMPT, USER_TEXT, OPTIONS);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('applies a fault to its callIndex only', async () => {
    const generator = await createLoadedGenerator({
      ...NO_DELAYS,
      getFault: (callIndex) => (callIndex === 0 ? 'throw' : null),
    });
    await expect(generator.generate(DOG_PROMPT, USER_TEXT, OPTIONS)).rejects.toMatchObject({
      code: 'engineError',
    });
    await expect(generator.generate(DOG_PROMPT, USER_TEXT, OPTIONS)).resolves.toContain('slide');
  });

  describe.each([
    { state: 'streaming', fault: null },
    { state: 'hanging', fault: 'hang' as const },
  ])('while $state', ({ fault }) => {
    it('rejects at timeoutMs and leaves no timer', async () => {
      const generator = await createLoadedGenerator({ getFault: () => fault });
      const result = generator
        .generate(DOG_PROMPT, USER_TEXT, { ...OPTIONS, timeoutMs: 500 })
        .catch((error) => error);
      await vi.advanceTimersByTimeAsync(500);
      expect(await result).toMatchObject({ code: 'timeout' });
      expect(vi.getTimerCount()).toBe(0);
    });

    it('rejects on abort and leaves no timer', async () => {
      const generator = await createLoadedGenerator({ getFault: () => fault });
      const controller = new AbortController();
      const result = generator.generate(DOG_PROMPT, USER_TEXT, {
        ...OPTIONS,
        signal: controller.signal,
      });
      controller.abort();
      await expect(result).rejects.toMatchObject({ code: 'cancelled' });
      expect(vi.getTimerCount()).toBe(0);
    });
  });

  it('rejects generate when not loaded', async () => {
    await expect(
      new FakeGenerator().generate(DOG_PROMPT, USER_TEXT, OPTIONS),
    ).rejects.toMatchObject({ code: 'engineError' });
  });

  it('rejects load with loadError', async () => {
    const generator = new FakeGenerator({ loadDelayMs: 0, loadError: 'outOfMemory' });
    await expect(generator.load()).rejects.toMatchObject({ code: 'outOfMemory' });
  });

  it('stays unloaded when unload is called during load', async () => {
    const generator = new FakeGenerator();
    await Promise.all([generator.load(), generator.unload(), vi.runAllTimersAsync()]);
    expect(generator.isLoaded).toBe(false);
  });
});

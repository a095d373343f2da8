import { applyTimeout } from '@/lib/timeout';

import { type GenerateOptions, GeneratorError } from './generator';

/**
 * Settles like `generateText()`, but rejects at once when `signal` or `controller` aborts or
 * `timeoutMs` passes. `controller` is aborted in every case, which tells the work to end.
 */
export async function runCancellableGeneration(
  generateText: () => Promise<string>,
  controller: AbortController,
  { signal, timeoutMs }: Pick<GenerateOptions, 'signal' | 'timeoutMs'>,
): Promise<string> {
  const abortGeneration = (): void => controller.abort();
  signal?.addEventListener('abort', abortGeneration);
  try {
    if (signal?.aborted) throw new GeneratorError('cancelled');
    const generation = new Promise<string>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(new GeneratorError('cancelled')));
      generateText().then(resolve, reject);
    });
    return await applyTimeout(generation, timeoutMs, () => new GeneratorError('timeout'));
  } finally {
    signal?.removeEventListener('abort', abortGeneration);
    abortGeneration();
  }
}

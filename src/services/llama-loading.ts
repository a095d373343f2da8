import { GeneratorError, type GeneratorErrorCode } from './generator';
import { CONTEXT_PARAMETERS, type CreateContext, type LlamaContext } from './llama-context';

/** The engine rejects every failed load with the same message. Only its log names the cause. */
const LOG_PATTERNS: [GeneratorErrorCode, RegExp][] = [
  ['outOfMemory', /(?:failed to|unable to|cannot) allocate|out of memory|bad_alloc/i],
  ['modelMissing', /no such file/i],
  ['modelDamaged', /corrupted or incomplete|invalid magic|failed to read/i],
];

/** Creates a context, or rejects with the code of the cause that the engine logged. */
export async function loadContext(createContext: CreateContext): Promise<LlamaContext> {
  const logLines: string[] = [];
  try {
    return await createContext(CONTEXT_PARAMETERS, (line) => logLines.push(line));
  } catch {
    const log = logLines.join('\n');
    const [code] = LOG_PATTERNS.find(([, pattern]) => pattern.test(log)) ?? ['engineError'];
    throw new GeneratorError(code);
  }
}

import { isUnsafeOutput } from '@/lib/output-guard';
import type { Perspective, PerspectiveError } from '@/lib/submission';
import { applyTimeout } from '@/lib/timeout';
import { type Generator, GeneratorError } from '@/services/generator';

export const MAX_PERSPECTIVE_WORDS = 120;
export const GENERATION_TIMEOUT_MS = 60_000;
const MAX_ATTEMPT_COUNT = 2;

export type JobState = Pick<Perspective, 'status' | 'text' | 'error'>;

export interface GenerationJob {
  /** Card position. The lowest waiting `order` runs next. */
  order: number;
  systemPrompt: string;
  userText: string;
  onStateChange: (state: JobState) => void;
  /** Receives the accumulated text that has passed the output guard. */
  onText: (text: string) => void;
}

export interface GenerationQueue {
  enqueueJobs(jobs: GenerationJob[]): void;
  /** Drops every job. A dropped job receives no further callback. */
  cancelJobs(): void;
  /** Returns the running job to `pending` and starts none until `resume`. */
  pause(): void;
  resume(): void;
  isIdle(): boolean;
}

function createFailedState(error: PerspectiveError): JobState {
  return { status: 'failed', text: '', error };
}

function getPerspectiveError(error: unknown): PerspectiveError {
  const code = error instanceof GeneratorError ? error.code : null;
  return code === 'timeout' || code === 'emptyOutput' ? code : 'engineError';
}

/** Runs one job at a time against `generator`. The queue starts paused. */
export function createGenerationQueue(generator: Generator, timeoutMs: number): GenerationQueue {
  let waitingJobs: GenerationJob[] = [];
  let activeRun: { job: GenerationJob; controller: AbortController } | null = null;
  let isPaused = true;

  /** Resolves with the generated text, or with null if the output guard withheld it. */
  async function generateSafeText(job: GenerationJob, signal: AbortSignal): Promise<string | null> {
    const attempt = new AbortController();
    signal.addEventListener('abort', () => attempt.abort());
    let isWithheld = false;
    const handleText = (text: string): void => {
      if (attempt.signal.aborted) return;
      isWithheld = isUnsafeOutput(text, job.userText);
      if (isWithheld) attempt.abort();
      else job.onText(text);
    };
    try {
      const text = await generator.generate(job.systemPrompt, job.userText, {
        maxWords: MAX_PERSPECTIVE_WORDS,
        timeoutMs,
        signal: attempt.signal,
        onText: handleText,
      });
      return isWithheld || isUnsafeOutput(text, job.userText) ? null : text;
    } catch (error) {
      if (isWithheld) return null;
      throw error;
    } finally {
      attempt.abort();
    }
  }

  async function generateFinalState(job: GenerationJob, signal: AbortSignal): Promise<JobState> {
    for (let index = 0; index < MAX_ATTEMPT_COUNT && !signal.aborted; index += 1) {
      job.onText('');
      const text = await generateSafeText(job, signal);
      if (text !== null) return { status: 'done', text, error: null };
    }
    return createFailedState('unsafeOutput');
  }

  function abortActiveRun(): void {
    activeRun?.controller.abort();
    activeRun = null;
  }

  async function runNextJob(): Promise<void> {
    if (isPaused || activeRun) return;
    const job = waitingJobs.shift();
    if (!job) return;
    const controller = new AbortController();
    activeRun = { job, controller };
    job.onStateChange({ status: 'generating', text: '', error: null });

    // This timeout spans both attempts, and also ends a generator that never settles.
    const finalState = await applyTimeout(
      generateFinalState(job, controller.signal),
      timeoutMs,
      () => new GeneratorError('timeout'),
    ).catch((error: unknown) => createFailedState(getPerspectiveError(error)));
    if (controller.signal.aborted) return;

    abortActiveRun();
    job.onStateChange(finalState);
    void runNextJob();
  }

  function enqueueJobs(jobs: GenerationJob[]): void {
    waitingJobs = [...waitingJobs, ...jobs].sort((first, second) => first.order - second.order);
    void runNextJob();
  }

  return {
    enqueueJobs,
    cancelJobs() {
      waitingJobs = [];
      abortActiveRun();
    },
    pause() {
      isPaused = true;
      const job = activeRun?.job;
      if (!job) return;
      abortActiveRun();
      enqueueJobs([job]);
      job.onStateChange({ status: 'pending', text: '', error: null });
    },
    resume() {
      isPaused = false;
      void runNextJob();
    },
    isIdle: () => activeRun === null && waitingJobs.length === 0,
  };
}

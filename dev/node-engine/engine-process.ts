import { fork } from 'node:child_process';
import { join } from 'node:path';

import type { EngineCall, EngineResponse } from './engine-messages';

interface PendingCall {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
  onToken?: (data: { token: string }) => void;
}

export interface EngineProcess {
  callEngine<Result>(call: EngineCall, onToken?: PendingCall['onToken']): Promise<Result>;
  /** Ends the process. Resolves once all of its log has been delivered. */
  terminate(): Promise<void>;
}

/**
 * Starts llama.node in a child process, for two reasons: it prints every prompt to stdout as token
 * ids, which is discarded here, and it segfaults on a file that it cannot load.
 */
export function startEngineProcess(onLog: (text: string) => void): EngineProcess {
  const child = fork(join(__dirname, 'engine-worker.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const pendingCalls = new Map<number, PendingCall>();
  let nextId = 0;

  child.stderr?.setEncoding('utf8').on('data', onLog);
  child.on('message', (response: EngineResponse) => {
    const call = pendingCalls.get(response.id);
    if (response.type === 'token') return call?.onToken?.({ token: response.token });
    pendingCalls.delete(response.id);
    if (response.type === 'result') call?.resolve(response.result);
    else call?.reject(new Error('The engine rejected the call'));
  });
  const closure = new Promise<void>((resolve) => {
    child.on('close', (exitCode, signal) => {
      const error = new Error(`The engine process ended with ${signal ?? exitCode}`);
      pendingCalls.forEach(({ reject }) => reject(error));
      resolve();
    });
  });

  return {
    callEngine: <Result>(call: EngineCall, onToken: PendingCall['onToken']) =>
      new Promise<Result>((resolve, reject) => {
        const id = nextId++;
        pendingCalls.set(id, { resolve: (result) => resolve(result as Result), reject, onToken });
        child.send({ ...call, id }, (error) => error && reject(error));
      }),
    terminate() {
      child.kill();
      return closure;
    },
  };
}

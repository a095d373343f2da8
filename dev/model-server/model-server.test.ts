import { execFile } from 'node:child_process';
import { stat, truncate, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { GenerateOptions, Generator } from '@/services/generator';

import { MODEL_SENTENCE, writeSentenceModel } from '../../test/engine/sentence-model';
import { createTemporaryModelPath } from '../../test/engine/temporary-model';
import { createRemoteGenerator } from '../remote-generator';
import { startModelServer } from '.';
import { isLocalRequest } from './local-request';

async function writeEndlessModel() {
  const modelPath = await createTemporaryModelPath();
  await writeSentenceModel(modelPath, { isEndless: true });
  return modelPath;
}

async function startServer() {
  const server = await startModelServer({ modelPath: await writeEndlessModel(), port: 0 });
  onTestFinished(server.close);
  return server;
}

/** By default, the word cap ends the output after one sentence. */
const generateText = (generator: Generator, options: Partial<GenerateOptions> = {}) =>
  generator.generate('You are The Cat.', 'entry', { maxWords: 13, timeoutMs: 30_000, ...options });

describe('remote generator', () => {
  it('loads, prefills and streams through the server', async () => {
    const generator = createRemoteGenerator((await startServer()).url);
    const onText = vi.fn();
    await generator.load();
    await generator.prefillPrompt('entry');
    expect(await generateText(generator, { onText })).toBe(MODEL_SENTENCE);
    expect(onText).toHaveBeenNthCalledWith(1, 'Even');
  });

  it('generates again after an abort', async () => {
    const generator = createRemoteGenerator((await startServer()).url);
    const controller = new AbortController();
    const onText = vi.fn(() => controller.abort());
    const aborted = generateText(generator, { maxWords: 750, signal: controller.signal, onText });
    await expect(aborted).rejects.toMatchObject({ code: 'cancelled' });
    expect(await generateText(generator)).toBe(MODEL_SENTENCE);
    expect(onText).toHaveBeenCalledOnce();
  });

  it('keeps one tab generating when another unloads', async () => {
    const { url } = await startServer();
    const [firstTab, secondTab] = [createRemoteGenerator(url), createRemoteGenerator(url)];
    const outcomes = await Promise.allSettled([
      generateText(firstTab, { maxWords: 750, onText: firstTab.unload }),
      generateText(secondTab),
    ]);
    expect(outcomes).toMatchObject([{ reason: { code: 'cancelled' } }, { value: MODEL_SENTENCE }]);
  });

  it('reports a stopped server as an engine error', async () => {
    const server = await startServer();
    await server.close();
    const generator = createRemoteGenerator(server.url);
    await expect(generator.load()).rejects.toMatchObject({ code: 'engineError' });
  });
});

describe('model server', () => {
  it("refuses another website's request", async () => {
    const response = await fetch((await startServer()).url, {
      method: 'POST',
      headers: { Origin: 'https://example.com' },
      body: '{"method":"load"}',
    });
    expect(response.status).toBe(403);
  });

  it.each(['not JSON', '{"method":"generate"}'])('refuses the body %s', async (body) => {
    const response = await fetch((await startServer()).url, { method: 'POST', body });
    expect(response.status).toBe(400);
  });

  it('prints nothing while it generates', async () => {
    const script = `
      const { startModelServer } = require('./dev/model-server');
      const { createRemoteGenerator } = require('./dev/remote-generator');
      startModelServer({ modelPath: process.argv[1], port: 0 }).then(({ url, close }) =>
        createRemoteGenerator(url)
          .generate('', 'entry', { maxWords: 13, timeoutMs: 30000 })
          .then(close));`;
    const nodeArguments = ['--require', 'tsx/cjs', '--eval', script, await writeEndlessModel()];
    const output = await promisify(execFile)(process.execPath, nodeArguments);
    expect(output).toEqual({ stdout: '', stderr: '' });
  });
});

describe('a bad modelPath', () => {
  const expectStartFailure = (modelPath: string, reason: string) =>
    expect(startModelServer({ modelPath, port: 0 })).rejects.toThrow(`"${modelPath}": ${reason}`);

  it('is reported for a missing file', async () => {
    await expectStartFailure(await createTemporaryModelPath(), 'the file does not exist');
  });

  it('is reported for a directory', async () => {
    await expectStartFailure(dirname(await createTemporaryModelPath()), 'it is not a');
  });

  it('is reported for a file of another format', async () => {
    const modelPath = await createTemporaryModelPath();
    await writeFile(modelPath, '<html>Not found</html>');
    await expectStartFailure(modelPath, 'it is not a complete GGUF file');
  });

  it('is reported for a truncated file', async () => {
    const modelPath = await writeEndlessModel();
    await truncate(modelPath, (await stat(modelPath)).size - 1000);
    await expectStartFailure(modelPath, 'it is not a complete GGUF file');
  });
});

describe('isLocalRequest', () => {
  it.each([
    [{ host: '127.0.0.1:4000' }, true],
    [{ host: 'localhost:4000', origin: 'http://localhost:8081' }, true],
    [{ host: 'example.com:4000' }, false],
    [{ host: '127.0.0.1:4000', origin: 'http://localhost.example.com' }, false],
    [{ host: '127.0.0.1:4000', origin: 'null' }, false],
    [{}, false],
  ])('maps %j to %s', (headers, expected) => {
    expect(isLocalRequest(headers)).toBe(expected);
  });
});

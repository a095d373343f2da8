import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { findChromium } from './find-chromium';

let directory: string;

function createExecutable(name: string) {
  const executablePath = path.join(directory, name);
  writeFileSync(executablePath, '');
  return executablePath;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'find-chromium-'));
  vi.stubEnv('PATH', directory);
  vi.stubEnv('CHROMIUM_PATH', '');
});

afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(directory, { recursive: true });
});

it.each(['chromium', 'chromium-browser', 'google-chrome'])('finds %s on PATH', (name) => {
  const expectedPath = createExecutable(name);
  expect(findChromium()).toBe(expectedPath);
});

it('prefers CHROMIUM_PATH to PATH', () => {
  createExecutable('chromium');
  const expectedPath = createExecutable('custom-browser');
  vi.stubEnv('CHROMIUM_PATH', expectedPath);
  expect(findChromium()).toBe(expectedPath);
});

it('rejects a CHROMIUM_PATH that does not exist', () => {
  vi.stubEnv('CHROMIUM_PATH', path.join(directory, 'absent'));
  expect(findChromium).toThrow(/CHROMIUM_PATH is ".*absent", which does not exist/);
});

it('says what to install when there is no browser', () => {
  expect(findChromium).toThrow('Install Chromium, or set CHROMIUM_PATH');
});

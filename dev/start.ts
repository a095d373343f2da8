import { runExpo } from '../scripts/run-expo';
import { runScript } from '../scripts/run-script';
import { startModelServer } from './model-server';
import { findModelPath } from './node-engine/node-generator';

async function startDevelopment(): Promise<void> {
  const modelPath = findModelPath();
  console.log(
    modelPath
      ? `The browser preview uses the model at ${modelPath}.`
      : 'The browser preview shows sample text. For a real model, see docs/inference.md.',
  );
  const server = modelPath ? await startModelServer({ modelPath, port: 0 }) : null;
  try {
    await runExpo(['start', 'dev', '--dev-client', '--web', ...process.argv.slice(2)], {
      // A lazy chunk's URL is relative to dev/, so a phone could not fetch one from ../src.
      EXPO_NO_METRO_LAZY: '1',
      ...(server && { EXPO_PUBLIC_MODEL_SERVER_URL: server.url }),
    });
  } finally {
    await server?.close();
  }
}

runScript(startDevelopment);

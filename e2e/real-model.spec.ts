import { startModelServer } from '../dev/model-server';
import { MODEL_SENTENCE, writeSentenceModel } from '../test/engine/sentence-model';
import { submitEntry } from './actions';
import { expect, test } from './fixtures';
import { openApp } from './open-app';

test('shows the words of a real engine through the model server', async ({
  page,
  allowedOrigins,
}, testInfo) => {
  const modelPath = testInfo.outputPath('sentence.gguf');
  await writeSentenceModel(modelPath);
  const server = await startModelServer({ modelPath, port: 0 });
  allowedOrigins.push(new URL(server.url).origin);

  try {
    await openApp(page, { devSettings: { modelServerUrl: server.url } });
    await submitEntry(page);

    await expect(page.getByTestId('card-1').getByTestId('perspective-text')).toHaveText(
      MODEL_SENTENCE,
    );
    await expect(page.getByText('Sample text, no model loaded')).toHaveCount(0);
  } finally {
    await page.close();
    await server.close();
  }
});

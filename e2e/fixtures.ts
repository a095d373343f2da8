import { test as base, expect } from '@playwright/test';

import { startPreviewServer } from '../scripts/preview-server';

/** Fails a test on any console error, uncaught exception or request beyond the test servers. */
export const test = base.extend<
  { allowedOrigins: string[]; violations: string[] },
  { previewUrl: string }
>({
  previewUrl: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  allowedOrigins: ({ previewUrl }, provide) => provide([previewUrl]),
  violations: [
    async ({ context, page, allowedOrigins }, provide) => {
      const violations: string[] = [];
      page.on('pageerror', (error) => violations.push(`Uncaught exception: ${error.message}`));
      page.on('console', (message) => {
        if (message.type() === 'error') violations.push(`console.error: ${message.text()}`);
      });
      await context.route(
        (url) => !allowedOrigins.includes(url.origin),
        (route) => {
          violations.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from './find-chromium';

export const BROWSER_LAUNCH_OPTIONS: LaunchOptions = { executablePath: findChromium() };

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

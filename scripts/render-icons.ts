/** Renders the app icons, splash images and favicon into assets/images/. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { PALETTES } from '../src/theme/colors';
import { findChromium } from './find-chromium';
import { createSvg, drawBackground, drawFeather, drawMedallion } from './icon-artwork';
import { runScript } from './run-script';

const OUTPUT_DIRECTORY = 'assets/images';
const GOLD = PALETTES.dark.primary;
const BROWN = PALETTES.light.primary;
const BACKGROUND = drawBackground('#332B1C', PALETTES.dark.background);

/** Android guarantees only a circle of 66 dp on an adaptive icon's 108 dp canvas. */
const ADAPTIVE_ICON_SCALE = 0.56;
/** Android 12 and later crop the splash image to a circle, which the rays must stay inside. */
const SPLASH_SCALE = 0.96;

const IMAGES: { fileName: string; sizePixels: number; layers: string[] }[] = [
  { fileName: 'icon.png', sizePixels: 1024, layers: [BACKGROUND, drawMedallion(GOLD, 0.88)] },
  { fileName: 'android-icon-background.png', sizePixels: 432, layers: [BACKGROUND] },
  {
    fileName: 'android-icon-foreground.png',
    sizePixels: 432,
    layers: [drawMedallion(GOLD, ADAPTIVE_ICON_SCALE)],
  },
  {
    fileName: 'android-icon-monochrome.png',
    sizePixels: 432,
    layers: [drawMedallion('#FFFFFF', ADAPTIVE_ICON_SCALE)],
  },
  { fileName: 'splash-light.png', sizePixels: 720, layers: [drawMedallion(BROWN, SPLASH_SCALE)] },
  { fileName: 'splash-dark.png', sizePixels: 720, layers: [drawMedallion(GOLD, SPLASH_SCALE)] },
  // The rays are not legible at the size of a browser tab.
  { fileName: 'favicon.png', sizePixels: 48, layers: [BACKGROUND, drawFeather(GOLD, 0.86)] },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePixels, layers } of IMAGES) {
      const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
      await page.setViewportSize({ width: sizePixels, height: sizePixels });
      await page.setContent(`<body style="margin: 0; display: grid">${createSvg(layers)}</body>`);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

runScript(renderIcons);

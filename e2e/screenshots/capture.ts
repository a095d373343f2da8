import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { emulateLargeText } from '../large-text';
import { openApp } from '../open-app';
import { reachScenario, SCENARIOS } from '../scenarios';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const DEVICES = {
  phone: PHONE,
  'large-text': PHONE,
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 834, height: 1194 }, insets: { top: 24, bottom: 20 } },
};

function saveScreenshot(page: Page, name: string) {
  return page.screenshot({
    path: `output/screenshots/${name}.png`,
    style: '[data-testid=dev-overlay] { display: none }',
  });
}

for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${deviceName} ${colorScheme}`, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
      test.beforeEach(async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        if (deviceName === 'large-text') await emulateLargeText(page);
      });

      for (const [name, scenario] of Object.entries(SCENARIOS)) {
        if (deviceName !== 'phone' && !scenario.isMain) continue;
        test(name, async ({ page }) => {
          await reachScenario(page, scenario);
          await saveScreenshot(page, `${deviceName}/${colorScheme}/${name}`);
        });
      }

      if (deviceName !== 'phone') return;
      test('crash', async ({ page, violations }) => {
        await openApp(page, { path: '/settings', devSettings: { renderFault: 'settingsTab' } });
        await expect(page.getByText('Something went wrong')).toBeVisible();
        await saveScreenshot(page, `${deviceName}/${colorScheme}/crash`);
        // React logs the error that the boundary caught.
        expect(violations.splice(0).join()).toContain('renderFault');
      });
    });
  }
}

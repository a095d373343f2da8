import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SIZE } from '@/theme/sizes';

import { expect, test } from './fixtures';
import { emulateLargeText } from './large-text';
import { reachScenario, SCENARIOS } from './scenarios';

const DEV_OVERLAY = '[data-testid=dev-overlay]';
const CONTROLS = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).exclude(DEV_OVERLAY).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

function findSmallTargets(page: Page) {
  return page
    .locator(`:is(${CONTROLS}):not(${DEV_OVERLAY} *)`)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(({ ariaLabel }) => ariaLabel),
      SIZE.touchTarget,
    );
}

/** Returns the texts that cross the window's sides. A text that ends in an ellipsis may. */
function findOverflowingTexts(page: Page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > window.innerWidth;
        })
        .map(({ textContent }) => textContent),
    );
}

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`${name} has no serious axe violation and no target under 44 pt`, async ({ page }) => {
    await reachScenario(page, scenario);
    expect(await findSeriousViolations(page)).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });

  if (!scenario.isMain) continue;
  test(`${name} keeps its text on screen at 200% font size`, async ({ page }) => {
    await emulateLargeText(page);
    await reachScenario(page, scenario);
    expect(await findOverflowingTexts(page)).toEqual([]);
  });
}

import { expect, type Locator, type Page } from '@playwright/test';

import { SAMPLE_ENTRIES } from '../test/sample-history';

const TOUCH_STEP_COUNT = 8;
const FRAME_MS = 16;
const TAP_SUPPRESSION_MS = 200;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).tap();
}

export function openTab(page: Page, name: 'Write' | 'History' | 'Settings') {
  return page.getByRole('tab', { name }).tap();
}

export function getEntryInput(page: Page) {
  return page.getByRole('textbox', { name: 'Your thought' });
}

export async function submitEntry(page: Page, text: string = SAMPLE_ENTRIES[0]) {
  await getEntryInput(page).fill(text);
  await tapButton(page, 'Generate');
}

/** Drags a real touch across, or from, the centre of `target`. A negative `y` moves up. */
export async function swipe(target: Locator, { x = 0, y = 0, isFromCenter = false }) {
  const centerProgress = isFromCenter ? 0 : 0.5;
  const page = target.page();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  const getPoint = (progress: number) => ({
    x: box.x + box.width / 2 + x * (progress - centerProgress),
    y: box.y + box.height / 2 + y * (progress - centerProgress),
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [getPoint(0)],
  });
  for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
    await page.waitForTimeout(FRAME_MS);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [getPoint(step / TOUCH_STEP_COUNT)],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  // Chromium takes a tap straight after a fling as stopping it, and sends no click.
  await page.waitForTimeout(TAP_SUPPRESSION_MS);
}

/** Waits for the address too, because a reload during the history traversal is aborted. */
export async function closeReader(page: Page) {
  await tapButton(page, 'Close');
  await expect(page).not.toHaveURL(/reader/);
}

export function getPager(page: Page) {
  return page.getByTestId('pager').filter({ visible: true });
}

export function swipeForward(page: Page) {
  return swipe(getPager(page), { y: -240 });
}

export function swipeBack(page: Page) {
  return swipe(getPager(page), { y: 240 });
}

export function expectPosition(page: Page, label: string) {
  return expect(page.getByTestId('reader-position').filter({ visible: true })).toHaveText(label);
}

/** Waits until the card at `index` has settled at the top of the pager. */
export async function waitForCard(page: Page, index: number) {
  const card = page.getByTestId(`card-${index}`).filter({ visible: true });
  await expect
    .poll(
      async () => {
        const [cardBox, pagerBox] = [await card.boundingBox(), await getPager(page).boundingBox()];
        return Math.abs((cardBox?.y ?? Infinity) - (pagerBox?.y ?? 0));
      },
      { intervals: [50] },
    )
    .toBeLessThan(1);
  return card;
}

export async function tapNextCard(page: Page, tapCount = 1) {
  for (let index = 0; index < tapCount; index += 1) await tapButton(page, 'Next perspective');
}

import { PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';

import {
  expectPosition,
  getButton,
  openTab,
  submitEntry,
  swipeBack,
  swipeForward,
  tapButton,
  tapNextCard,
  waitForCard,
} from './actions';
import { expect, test } from './fixtures';
import { openApp } from './open-app';

const CARD_COUNT = 25;

test('buys Pro and a pack, then reads 25 cards in both directions', async ({ page }) => {
  test.slow();
  await openApp(page, { path: '/settings' });
  await tapButton(page, 'Free plan');
  await tapButton(page, /Subscribe/);
  await tapButton(page, 'Dismiss message');
  await tapButton(page, 'Otherwise Pro');
  await tapButton(page, /Strategists: Buy/);
  await openTab(page, 'Write');
  await submitEntry(page);

  const personaNames = new Set();
  for (let index = 0; index < CARD_COUNT; index += 1) {
    const card = await waitForCard(page, index);
    personaNames.add(await card.getByTestId('persona-name').textContent());
    if (index < CARD_COUNT - 1) await swipeForward(page);
  }
  for (let index = CARD_COUNT - 2; index >= 0; index -= 1) {
    await swipeBack(page);
    await waitForCard(page, index);
  }

  expect(personaNames.size).toBe(CARD_COUNT);
  expect(personaNames).toContain('Sun Tzu');
  await expectPosition(page, '1 of 25');
});

test('keeps a purchase across a reload', async ({ page }) => {
  await openApp(page, { path: '/store' });
  await tapButton(page, /Subscribe/);
  await expect(getButton(page, 'Personas')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Personas')).toBeVisible();
});

test('scrolls the persona row to the current card among 40', async ({ page }) => {
  await openApp(page, {
    ownedProductIds: [PRO_PRODUCT_ID, ...VOICE_PACKS.map((pack) => pack.productId)],
  });
  await submitEntry(page);
  await tapNextCard(page, 39);

  await expectPosition(page, '40 of 40');
  await expect(page.getByTestId('persona-row').getByRole('tab', { selected: true })).toBeInViewport(
    { ratio: 0.9 },
  );
});

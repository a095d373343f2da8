import type { Page } from '@playwright/test';

import { expectPosition, getPager, submitEntry, swipe, tapNextCard, waitForCard } from './actions';
import { expect, test } from './fixtures';
import { emulateLargeText } from './large-text';
import { openApp } from './open-app';

const SCROLL_DISTANCE = 200;

test.use({ viewport: { width: 320, height: 568 } });

async function openLongCard(page: Page) {
  await openApp(page, { devSettings: { generatorFault: 'longText' } });
  await submitEntry(page);
  await tapNextCard(page);
  const card = await waitForCard(page, 1);
  await expect(card.getByText('Scroll to read on')).toBeVisible();
  return card.getByTestId('page-scroll');
}

async function scrollToEdge(scrollView, edge: 'top' | 'bottom') {
  const getRemainingDistance = () =>
    scrollView.evaluate(
      ({ scrollTop, scrollHeight, clientHeight }, isTop) =>
        isTop ? scrollTop : scrollHeight - clientHeight - scrollTop,
      edge === 'top',
    );
  while ((await getRemainingDistance()) > 1) {
    await swipe(scrollView, { y: edge === 'top' ? SCROLL_DISTANCE : -SCROLL_DISTANCE });
  }
}

for (const isLargeText of [false, true]) {
  test.describe(`a 120-word card at ${isLargeText ? 200 : 100}% font size`, () => {
    test.beforeEach(async ({ page }) => {
      if (isLargeText) await emulateLargeText(page);
    });

    test('scrolls to its last line without paging', async ({ page }) => {
      const scrollView = await openLongCard(page);
      await scrollToEdge(scrollView, 'bottom');

      const textBox = await scrollView.getByTestId('perspective-text').boundingBox();
      const viewBox = await scrollView.boundingBox();
      expect(textBox.y + textBox.height).toBeLessThanOrEqual(viewBox.y + viewBox.height);
      await expectPosition(page, '2 of 5');
    });

    test('scrolls back to its top without the upsell', async ({ page }) => {
      const scrollView = await openLongCard(page);
      await scrollToEdge(scrollView, 'bottom');
      await scrollToEdge(scrollView, 'top');

      await expect(page.getByRole('dialog')).toHaveCount(0);
    });

    test('keeps the height of its text area when the hint changes', async ({ page }) => {
      const scrollView = await openLongCard(page);
      const { height } = await scrollView.boundingBox();
      await scrollToEdge(scrollView, 'bottom');
      await expect(
        page.getByTestId('card-1').getByText('Swipe up for the next voice'),
      ).toBeVisible();

      expect((await scrollView.boundingBox()).height).toBeCloseTo(height, 0);
    });

    test('pages on a new swipe once it rests at its end', async ({ page }) => {
      const scrollView = await openLongCard(page);
      await scrollToEdge(scrollView, 'bottom');
      await expect(
        page.getByTestId('card-1').getByText('Swipe up for the next voice'),
      ).toBeVisible();
      await swipe(getPager(page), { y: -SCROLL_DISTANCE });

      await expectPosition(page, '3 of 5');
    });
  });
}

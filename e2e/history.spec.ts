import type { Page } from '@playwright/test';

import { SAMPLE_ENTRIES } from '../test/sample-history';
import {
  closeReader,
  expectPosition,
  getEntryInput,
  openTab,
  submitEntry,
  swipe,
  tapButton,
  tapNextCard,
  waitForCard,
} from './actions';
import { expect, test } from './fixtures';
import { openApp } from './open-app';

const getRows = (page: Page) => page.getByTestId('history-row').filter({ visible: true });
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('lists a written thought after a reload', async ({ page }) => {
  await openApp(page);
  await submitEntry(page, SAMPLE_ENTRIES[1]);
  await closeReader(page);
  await page.reload();
  await openTab(page, 'History');

  await expect(getRows(page)).toHaveText([/My sister has not answered.*5 perspectives/]);
});

test('restores the draft after a reload', async ({ page }) => {
  await openApp(page);
  await getEntryInput(page).fill('Half of a thought');
  await expect.poll(() => readStorage(page)).toContain('Half of a thought');
  await page.reload();

  await expect(getEntryInput(page)).toHaveValue('Half of a thought');
});

test('finds an entry without its accent', async ({ page }) => {
  await openApp(page, { path: '/history', submissionCount: 7 });
  await page.getByRole('textbox').fill('CAFE');

  await expect(getRows(page)).toHaveText([/Everyone from my course/]);
});

test('saves a take and opens it from Saved', async ({ page }) => {
  await openApp(page);
  await submitEntry(page);
  await tapNextCard(page, 2);
  await waitForCard(page, 2);
  await page.getByRole('checkbox', { name: 'Save this take' }).tap();
  await closeReader(page);
  await page.reload();
  await openTab(page, 'History');
  await page.getByRole('checkbox', { name: 'Saved' }).tap();
  await expect(getRows(page)).toHaveCount(1);
  await getRows(page).tap();

  await expectPosition(page, '3 of 5');
});

test('runs a thought again as a new submission', async ({ page }) => {
  await openApp(page, { path: '/history', submissionCount: 1 });
  await getRows(page).tap();
  await tapButton(page, 'Run again');
  await expect(page).toHaveURL(/\/reader$/);
  await page.goto('/history');

  await expect(getRows(page)).toHaveText([/you too/, /you too/]);
});

test('deletes a swiped row for good after a confirm', async ({ page }) => {
  await openApp(page, { path: '/history', submissionCount: 2 });
  await swipe(getRows(page).first(), { x: -160 });
  await tapButton(page, 'Delete');
  await expect(getRows(page)).toHaveCount(1);
  await page.reload();

  await expect(getRows(page)).toHaveText([/My sister/]);
});

test('deletes all history', async ({ page }) => {
  await openApp(page, { path: '/history', submissionCount: 3 });
  await tapButton(page, 'Delete all');
  await tapButton(page, 'Delete everything');

  await expect(page.getByText('Nothing here yet. Your thoughts stay on this phone.')).toBeVisible();
  expect(await readStorage(page)).not.toContain('submission');
});

test('loads further pages while scrolling', async ({ page }) => {
  await openApp(page, { path: '/history', submissionCount: 100 });
  const list = page.getByTestId('history-list');

  await expect
    .poll(() => list.evaluate((element) => (element.scrollTop = element.scrollHeight)), {
      intervals: [100],
    })
    .toBeGreaterThan(100 * 100);
});

test('marks the matching word in a search result', async ({ page }) => {
  await openApp(page, { path: '/history', submissionCount: 2 });
  await page.getByRole('textbox').fill('SIST');

  await expect(page.getByTestId('search-match').filter({ visible: true })).toHaveText(['sister']);
});

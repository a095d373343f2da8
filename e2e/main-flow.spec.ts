import { SAMPLE_ENTRIES } from '../test/sample-history';
import {
  expectPosition,
  getButton,
  getEntryInput,
  submitEntry,
  swipe,
  swipeBack,
  swipeForward,
  tapButton,
  waitForCard,
} from './actions';
import { expect, test } from './fixtures';
import { openApp } from './open-app';

test('accepts the disclaimer, types a worry and swipes through five streaming perspectives', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'I understand');
  await getEntryInput(page).pressSequentially(SAMPLE_ENTRIES[0]);
  await tapButton(page, 'Generate');
  await expect(page.getByTestId('streaming-text')).toBeVisible();

  const personaNames = new Set();
  for (let index = 0; index < 5; index += 1) {
    const card = await waitForCard(page, index);
    await expect(card.getByTestId('perspective-text')).toBeVisible();
    personaNames.add(await card.getByTestId('persona-name').textContent());
    await swipeForward(page);
  }
  await tapButton(page, 'New thought');

  expect(personaNames.size).toBe(5);
  await expect(getEntryInput(page)).toHaveValue('');
});

test('labels the sample text', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Sample text, no model loaded')).toBeVisible();
});

test('keeps a free user on the card and opens the upsell after a back swipe', async ({ page }) => {
  await openApp(page);
  await submitEntry(page);
  await swipeForward(page);
  await waitForCard(page, 1);
  await swipeBack(page);

  await expect(page.getByRole('dialog', { name: 'Go back with Pro' })).toBeVisible();
  await tapButton(page, 'Keep reading');
  await waitForCard(page, 1);
  await expectPosition(page, '2 of 5');
});

test('turns the page under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await submitEntry(page);
  await swipeForward(page);

  await expectPosition(page, '2 of 5');
  await expect(page.getByTestId('card-1').locator('../..')).toHaveCSS('opacity', '1');
});

test('generates with the network off', async ({ page, context }) => {
  await openApp(page);
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await context.setOffline(true);
  await submitEntry(page);

  await expect(page.getByTestId('card-0').getByTestId('perspective-text')).toBeVisible();
});

test('reaches the unsupported screen from the developer panel', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Open developer panel');
  await tapButton(page, '4GB');
  await tapButton(page, 'Relaunch');

  await expect(page.getByText('Unsupported device')).toBeVisible();
  await expect(getButton(page, 'Generate')).toHaveCount(0);
});

test('closes a sheet that is dragged down by its header', async ({ page }) => {
  await openApp(page);
  await submitEntry(page);
  await tapButton(page, 'Read your thought in full');
  const heading = page.getByRole('heading', { name: 'Your thought' });
  await heading.hover();
  await swipe(heading, { y: 160, isFromCenter: true });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

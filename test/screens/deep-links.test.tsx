import { router } from 'expo-router';

import { createFakeServices } from '../fake-services';
import { pressButton } from './support/actions';
import { getButton, getEntryInput, getHeading, queryButton } from './support/queries';
import { launchApp, renderApp } from './support/render-app';

it.each(['/personas', '/reader', '/unsupported'])(
  'sends a free user from %s to Write',
  async (url) => {
    await launchApp({ url });
    expect(getEntryInput()).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  },
);

it('opens the Picker for a Pro user, above Write', async () => {
  await launchApp({ isPro: true, url: '/personas' });
  expect(getHeading('Personas')).toBeOnTheScreen();
  await pressButton('Back');
  expect(getEntryInput()).toBeOnTheScreen();
});

it('offers nothing to continue to on a crisis card without a request', async () => {
  await launchApp({ url: '/crisis' });
  expect(getButton('Call 988')).toBeOnTheScreen();
  expect(queryButton('Continue to perspectives')).toBeNull();
});

it('leads from an unknown route back to Write', async () => {
  await launchApp({ url: '/no-such-page' });
  expect(getHeading('There is no such page')).toBeOnTheScreen();
  await pressButton('Back to Otherwise');
  expect(getEntryInput()).toBeOnTheScreen();
});

it('leads from an unknown route to Onboarding on the first launch', async () => {
  await renderApp(createFakeServices(), '/no-such-page');
  await pressButton('Back to Otherwise');
  expect(getButton('I understand')).toBeOnTheScreen();
});

import { screen, within } from '@testing-library/react-native';

import { PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';
import { getPersona } from '@/lib/persona-lookup';

import {
  leaveAndReturn,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  submitEntry,
} from './support/actions';
import { getButton, getHeading, getPositionLabel, getToast, queryButton } from './support/queries';
import { advanceTime, type FakeServices, launchApp, type UserOptions } from './support/render-app';
import { launchReader, launchSettings } from './support/scenarios';

const SUBSCRIBE = /Subscribe/;
const BUY_STRATEGISTS = /^Strategists: Buy/;

async function openStore({
  mode = 'normal',
  ...userOptions
}: UserOptions & { mode?: FakeServices['billing']['mode'] } = {}) {
  const services = await launchSettings(userOptions);
  services.billing.mode = mode;
  await pressButton(userOptions.isPro ? 'Otherwise Pro' : 'Free plan');
  return services;
}

describe('catalog', () => {
  it('shows Pro with its price, period and renewal terms', async () => {
    await openStore();
    expect(getButton('Otherwise Pro: Subscribe · $4.99 a month')).toBeEnabled();
    expect(screen.getByText(/Renews monthly until you cancel/)).toBeOnTheScreen();
  });

  it('shows each pack with its price and five figures', async () => {
    await openStore();
    for (const pack of VOICE_PACKS) {
      const card = within(screen.getByTestId(`pack-${pack.id}`));
      expect(card.getByRole('button')).toHaveAccessibleName(`${pack.title}: Buy · $2.99`);
      pack.personaIds.forEach((id) =>
        expect(card.getByText(getPersona(id).name)).toBeOnTheScreen(),
      );
    }
  });

  it('tells a free user that a pack joins the pool', async () => {
    await openStore();
    expect(screen.getByText(/joins the pool of voices. You still get five/)).toBeOnTheScreen();
  });

  it.each(['Terms', 'Privacy'])('links to %s', async (title) => {
    await openStore();
    await pressControl('link', title);
    expect(getHeading(title)).toBeOnTheScreen();
  });

  it('disables the buttons until the prices arrive', async () => {
    await openStore({ mode: 'slow' });
    expect(getButton('Otherwise Pro: Loading…')).toBeDisabled();
    await advanceTime(4000);
    expect(getButton(SUBSCRIBE)).toBeEnabled();
  });

  it('says that it is offline and recovers on Try again', async () => {
    const { billing } = await openStore({ mode: 'offline' });
    expect(screen.getByText('Store unavailable offline')).toBeOnTheScreen();
    billing.mode = 'normal';
    await pressButton('Try again');
    expect(getButton(SUBSCRIBE)).toBeEnabled();
  });

  it('sells nothing while the billing module is absent', async () => {
    await openStore({ mode: 'unavailable' });
    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
    expect(getButton('Otherwise Pro: Unavailable')).toBeDisabled();
  });

  it('disables only a missing product', async () => {
    await openStore({ mode: 'productMissing' });
    expect(getButton('Revolutionaries: Unavailable')).toBeDisabled();
    expect(getButton(BUY_STRATEGISTS)).toBeEnabled();
  });

  it('offers a subscriber Manage subscription', async () => {
    const { billing } = await openStore({ isPro: true });
    const manageSubscription = jest.spyOn(billing, 'manageSubscription');
    await pressButton('Manage subscription');
    expect(manageSubscription).toHaveBeenCalledTimes(1);
    expect(queryButton(SUBSCRIBE)).toBeNull();
  });

  it('marks an owned pack', async () => {
    await openStore({ packIds: ['strategists'] });
    expect(screen.getByTestId('pack-strategists')).toHaveTextContent(/Owned/);
    expect(queryButton(BUY_STRATEGISTS)).toBeNull();
  });
});

describe('purchase', () => {
  it('grants Pro and returns to the previous screen', async () => {
    await openStore();
    await pressButton(SUBSCRIBE);
    expect(getToast()).toHaveTextContent(/Otherwise Pro unlocked/);
    expect(getHeading('Settings')).toBeOnTheScreen();
    expect(getButton('Otherwise Pro')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /Purchase cancelled/],
    ['refuse', /declined/],
    ['pending', /waiting for approval/],
    ['fail', /could not finish/],
    ['offline', /Store unavailable offline/],
  ] as const)('shows a toast and changes nothing in %s mode', async (mode, message) => {
    const { billing } = await openStore();
    billing.mode = mode;
    await pressButton(SUBSCRIBE);
    expect(getToast()).toHaveTextContent(message);
    expect(getButton(SUBSCRIBE)).toBeEnabled();
  });

  it('shows a spinner on the tapped button alone and ignores further taps', async () => {
    const { billing } = await openStore();
    const purchase = jest.spyOn(billing, 'purchase');
    billing.mode = 'slow';
    await pressButtonTwice(SUBSCRIBE);
    await pressButton(BUY_STRATEGISTS);
    expect(screen.getAllByRole('button', { busy: true })).toEqual([getButton(SUBSCRIBE)]);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('times out after 20 s and still grants a later success', async () => {
    const { billing } = await openStore();
    billing.mode = 'verySlow';
    await pressButton(SUBSCRIBE);
    await advanceTime(20_000);
    expect(getToast()).toHaveTextContent(/has not answered. Anything you paid for will unlock/);
    expect(getButton(SUBSCRIBE)).not.toBeBusy();
    await advanceTime(5000);
    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
  });

  it('does not navigate when it succeeds after the user has left', async () => {
    const { billing } = await openStore();
    billing.mode = 'slow';
    await pressButton(SUBSCRIBE);
    await pressButton('Close');
    await pressButton('About');
    await advanceTime(4000);
    expect(getHeading('About')).toBeOnTheScreen();
  });

  it('receives a pending purchase on return to the foreground', async () => {
    const services = await openStore({ mode: 'pending' });
    await pressButton(SUBSCRIBE);
    services.billing.mode = 'normal';
    await leaveAndReturn(services);
    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('names what it found', async () => {
    await openStore({ isPro: true, packIds: ['creators'] });
    await pressButton('Restore purchases');
    expect(getToast()).toHaveTextContent('Restored Otherwise Pro and Creators.');
  });

  it('says that it found nothing', async () => {
    await openStore();
    await pressButton('Restore purchases');
    expect(getToast()).toHaveTextContent(/No purchases found/);
  });

  it('keeps the cached plan when offline', async () => {
    await openStore({ isPro: true, mode: 'offline' });
    await pressButton('Restore purchases');
    expect(getToast()).toHaveTextContent(/offline/);
    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
  });
});

describe('lapse', () => {
  const PRO_USER = { isPro: true, settings: { selectedPersonaIds: ['dog', 'cat'] } };

  async function setOwnedProducts(services: FakeServices, productIds: string[]) {
    services.billing.ownedProductIds = productIds;
    await leaveAndReturn(services);
  }

  it('reverts new submissions to five perspectives', async () => {
    await setOwnedProducts(await launchApp(PRO_USER), []);
    await submitEntry();
    expect(getPositionLabel()).toBe('1 of 5');
  });

  it('keeps Pro history readable', async () => {
    const services = await launchReader({ isPro: true });
    await pressButton('Close');
    await setOwnedProducts(services, []);
    await openTab('History');
    await pressButton(/20 perspectives/);
    expect(getPositionLabel()).toBe('1 of 20');
  });

  it('keeps the selection for a later subscription', async () => {
    const services = await launchApp(PRO_USER);
    await setOwnedProducts(services, []);
    await setOwnedProducts(services, [PRO_PRODUCT_ID]);
    expect(screen.getByText('Your Dog and The Cat will answer')).toBeOnTheScreen();
  });

  it('closes an open Picker', async () => {
    await setOwnedProducts(await launchApp({ ...PRO_USER, url: '/personas' }), []);
    expect(screen.getByText('5 random perspectives')).toBeOnTheScreen();
  });
});

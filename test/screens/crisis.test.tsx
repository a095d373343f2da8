import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { BUILT_IN_PERSONAS } from '@/data/personas';

import { CRISIS_ENTRY } from '../entry-text';
import { createFakeServices } from '../fake-services';
import {
  pressButton,
  pressButtonTwice,
  pressControl,
  readPersonaNames,
  submitEntry,
  swipeBack,
  swipeForward,
  typeEntry,
} from './support/actions';
import {
  createRowPattern,
  getButton,
  getEntryInput,
  getHeading,
  getPositionLabel,
  getSubmissionKeys,
  queryButton,
} from './support/queries';
import {
  advanceTime,
  createUserServices,
  launchApp,
  renderApp,
  restartApp,
  type UserOptions,
} from './support/render-app';
import { FOUR_GIGABYTES, launchReader } from './support/scenarios';

const HELP_ROW = 'Talk to someone now';
const CRISIS_HEADING = /You deserve a real person/;
const SAFE_NAMES = BUILT_IN_PERSONAS.filter(({ isCrisisSafe }) => isCrisisSafe).map(
  ({ name }) => name,
);

async function showCrisisCard(regionCode: string | null = 'US', userOptions?: UserOptions) {
  const services = await createUserServices(userOptions);
  services.device.regionCode = regionCode;
  const openUrl = jest.spyOn(services.device, 'openUrl');
  await renderApp(services);
  await submitEntry(CRISIS_ENTRY);
  return { services, openUrl };
}

async function launchCrisisReader(userOptions?: UserOptions) {
  const { services } = await showCrisisCard('US', userOptions);
  await pressButton('Continue to perspectives');
  return services;
}

async function reopenFromHistory() {
  const services = await restartApp(await launchCrisisReader(), '/history');
  await pressButton(createRowPattern(CRISIS_ENTRY));
  return services;
}

describe('while typing', () => {
  it('offers help for three words', async () => {
    await launchApp();
    await typeEntry('want to die');
    await pressButton(HELP_ROW);
    expect(getButton('Call 988')).toBeOnTheScreen();
  });

  it('offers no help row for a figure of speech', async () => {
    await launchApp();
    await typeEntry('This commute is killing me');
    expect(queryButton(HELP_ROW)).toBeNull();
  });

  it('gives the model nothing', async () => {
    const { generator } = await launchApp();
    await typeEntry(CRISIS_ENTRY);
    await advanceTime(2000);
    expect(generator.prefilledTexts).not.toContain(CRISIS_ENTRY);
  });
});

describe('crisis card', () => {
  it('keeps the draft and makes no submission when closed', async () => {
    const { services } = await showCrisisCard();
    await pressButton('Close');
    expect(getEntryInput()).toHaveDisplayValue(CRISIS_ENTRY);
    expect(getSubmissionKeys(services)).toEqual([]);
  });

  it('shows again on the next Generate', async () => {
    await showCrisisCard();
    await pressButton('Close');
    await pressButton('Generate');
    expect(getHeading(CRISIS_HEADING)).toBeOnTheScreen();
  });

  it('opens once on a double tap', async () => {
    await launchApp();
    await typeEntry(CRISIS_ENTRY);
    await pressButtonTwice('Generate');
    await pressButton('Close');
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('comes first on Run again', async () => {
    const { generator } = await reopenFromHistory();
    await pressButton('Run again');
    expect(getHeading(CRISIS_HEADING)).toBeOnTheScreen();
    expect(generator.generateCalls).toEqual([]);
    await pressButton('Continue to perspectives');
    expect(generator.generateCalls).toHaveLength(5);
  });

  it.each([
    ['US', 'Text 988', 'sms:988'],
    ['GB', 'Call 116 123', 'tel:116123'],
    ['BR', 'Find a helpline near you', 'https://findahelpline.com'],
    [null, 'Find a helpline near you', 'https://findahelpline.com'],
  ])('in region %p offers "%s"', async (regionCode, buttonName, url) => {
    const { openUrl } = await showCrisisCard(regionCode);
    await pressButton(buttonName);
    expect(openUrl).toHaveBeenCalledWith(url);
  });

  it('offers the region’s emergency number', async () => {
    const { openUrl } = await showCrisisCard('GB');
    await pressControl('link', 'In immediate danger, call 999');
    expect(openUrl).toHaveBeenCalledWith('tel:999');
  });

  it('shows the number as selectable text when the link cannot open', async () => {
    const { openUrl } = await showCrisisCard('GB');
    openUrl.mockRejectedValue(new Error('No app handles the URL'));
    await pressButton('Call 116 123');
    expect(screen.getByText('116 123')).toHaveProp('selectable', true);
  });

  it('announces the number when the link cannot open', async () => {
    const { openUrl } = await showCrisisCard('GB');
    openUrl.mockRejectedValue(new Error('No app handles the URL'));
    await pressButton('Call 116 123');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('116 123'),
    );
  });

  it('offers the helplines of other countries', async () => {
    const { openUrl } = await showCrisisCard();
    await pressButton('Helplines in other countries');
    await pressControl('link', /Call 13 11 14/);
    expect(openUrl).toHaveBeenCalledWith('tel:131114');
  });

  it('offers a grounding exercise', async () => {
    await showCrisisCard();
    await pressButton('Try a grounding exercise');
    expect(screen.getByText(/Put both feet on the floor/)).toBeOnTheScreen();
  });
});

describe('Reader after a match', () => {
  it('gives a Pro user exactly the crisis-safe personas', async () => {
    await launchCrisisReader({ isPro: true });
    expect((await readPersonaNames()).sort()).toEqual([...SAFE_NAMES].sort());
  });

  it('leaves out a selected persona that is not crisis-safe', async () => {
    await launchCrisisReader({
      isPro: true,
      settings: { selectedPersonaIds: ['nihilist', 'dog'] },
    });
    expect(await readPersonaNames()).toEqual(['Your Dog']);
  });

  describe.each([
    ['a new submission', launchCrisisReader],
    ['History', reopenFromHistory],
  ])('for a free user, from %s', (_source, openReader) => {
    it('moves back without an upsell', async () => {
      await openReader();
      await swipeForward();
      await swipeBack();
      expect(getPositionLabel()).toBe('1 of 5');
    });

    it('ends with help and no Pro offer', async () => {
      await openReader();
      await swipeForward(5);
      expect(queryButton(/Pro\b/)).toBeNull();
      await pressButton(HELP_ROW);
      expect(getButton('Call 988')).toBeOnTheScreen();
    });
  });
});

describe('help within two taps', () => {
  it.each([
    '/',
    '/history',
    '/settings',
    '/store',
    '/personas',
    '/appearance',
    '/privacy',
    '/terms',
    '/about',
    '/no-such-page',
  ])('from %s', async (url) => {
    await launchApp({ isPro: true, url });
    await pressButton('Get help now');
    expect(getButton('Call 988')).toBeOnTheScreen();
  });

  it('from Reader', async () => {
    await launchReader();
    await pressButton('Get help now');
    expect(getButton('Call 988')).toBeOnTheScreen();
  });

  it.each([
    ['Onboarding', null],
    ['Unsupported', FOUR_GIGABYTES],
  ])('from %s', async (_screenName, totalMemoryBytes) => {
    const services = createFakeServices();
    services.device.totalMemoryBytes = totalMemoryBytes;
    const openUrl = jest.spyOn(services.device, 'openUrl');
    await renderApp(services);
    await pressControl('link', 'Call 988');
    expect(openUrl).toHaveBeenCalledWith('tel:988');
  });
});

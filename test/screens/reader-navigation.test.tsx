import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TAB_ROLE } from '@/components/ui/tab-role';
import { VOICE_PACKS } from '@/data/voice-packs';

import {
  dragGesture,
  performAccessibilityAction,
  pressButton,
  swipeBack,
  swipeForward,
  VALID_ENTRY,
} from './support/actions';
import {
  getButton,
  getEntryInput,
  getHeading,
  getPositionLabel,
  queryButton,
  queryHeading,
} from './support/queries';
import { advanceTime } from './support/render-app';
import { launchReader, launchReaderWithGenerator } from './support/scenarios';

const getPersonaDots = () => within(screen.getByTestId('persona-row')).getAllByRole(TAB_ROLE);
const getPersonaHeading = () => screen.getByTestId('persona-name');

describe('paging', () => {
  it('ignores a short drag', async () => {
    await launchReader();
    await dragGesture('pager-gesture', { translationY: -20 });
    expect(getPositionLabel()).toBe('1 of 5');
  });

  it('shows no upsell on a back swipe from the first card', async () => {
    await launchReader();
    await swipeBack();
    expect(queryHeading('Go back with Pro')).toBeNull();
  });

  it('plays a haptic for a page turn and none for a blocked one', async () => {
    const { device } = await launchReader();
    const playPageHaptic = jest.spyOn(device, 'playPageHaptic');
    await swipeForward();
    await swipeBack();
    expect(playPageHaptic).toHaveBeenCalledTimes(1);
  });

  it('continues by swipe after the Next button', async () => {
    await launchReader();
    await pressButton('Next perspective');
    await swipeForward();
    expect(getPositionLabel()).toBe('3 of 5');
  });

  it('moves both ways by accessibility action', async () => {
    await launchReader({ isPro: true });
    await performAccessibilityAction(getPersonaHeading(), 'Next perspective');
    expect(getPositionLabel()).toBe('2 of 20');
    await performAccessibilityAction(getPersonaHeading(), 'Previous perspective');
    expect(getPositionLabel()).toBe('1 of 20');
  });

  it('opens the upsell on a free user’s previous action', async () => {
    await launchReader();
    await swipeForward();
    await performAccessibilityAction(getPersonaHeading(), 'Previous perspective');
    expect(getHeading('Go back with Pro')).toBeOnTheScreen();
  });
});

describe('card that overflows', () => {
  async function showOverflowingSecondCard() {
    await launchReader();
    await swipeForward();
    const scrollView = screen.getByTestId('page-scroll');
    await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
    await fireEvent(scrollView, 'contentSizeChange', 320, 900);
  }

  async function scrollCardTo(offset: number) {
    await fireEvent.scroll(screen.getByTestId('page-scroll'), {
      nativeEvent: { contentOffset: { y: offset } },
    });
    await advanceTime(1000);
  }

  it('neither pages nor opens the upsell while its text scrolls', async () => {
    await showOverflowingSecondCard();
    await scrollCardTo(200);
    await swipeForward();
    await swipeBack();
    expect(queryHeading('Go back with Pro')).toBeNull();
    expect(getPositionLabel()).toBe('2 of 5');
  });

  it('pages from the end of its text', async () => {
    await showOverflowingSecondCard();
    await scrollCardTo(600);
    await swipeForward();
    expect(getPositionLabel()).toBe('3 of 5');
  });
});

describe('persona row', () => {
  it('is absent for a free user', async () => {
    await launchReader();
    expect(screen.queryByTestId('persona-row')).toBeNull();
  });

  it('shows the status of each card', async () => {
    const faults = [null, 'throw', 'hang'] as const;
    await launchReaderWithGenerator(
      { getFault: (callIndex) => faults[callIndex] ?? null },
      { isPro: true },
    );
    const tabs = getPersonaDots();
    [/ready$/, /unfinished$/, /writing$/, /waiting$/].forEach((statusPattern, index) =>
      expect(tabs[index]).toHaveAccessibleName(statusPattern),
    );
  });

  it('jumps to a card and follows a swipe', async () => {
    await launchReader({ isPro: true });
    await fireEvent.press(getPersonaDots()[6]!);
    expect(getPositionLabel()).toBe('7 of 20');
    await swipeBack();
    expect(getPersonaDots()[5]).toBeSelected();
  });

  it('continues by swipe after a jump back to a card first reached by swipe', async () => {
    await launchReader({ isPro: true });
    await swipeForward();
    await fireEvent.press(getPersonaDots()[6]!);
    await fireEvent.press(getPersonaDots()[1]!);
    await swipeForward();
    expect(getPositionLabel()).toBe('3 of 20');
  });

  it('mounts only the current card and its neighbours out of 40', async () => {
    await launchReader({ isPro: true, packIds: VOICE_PACKS.map(({ id }) => id) });
    await fireEvent.press(getPersonaDots()[6]!);
    const cards = screen.getAllByTestId(/^card-/, { includeHiddenElements: true });
    expect(getPositionLabel()).toBe('7 of 40');
    expect(cards.map((card) => card.props.testID)).toEqual(['card-5', 'card-6', 'card-7']);
  });
});

describe('header and footer', () => {
  it('shows the entry in full in a sheet that hides the cards from screen readers', async () => {
    await launchReader();
    await pressButton('Read your thought in full');
    expect(screen.getByText(VALID_ENTRY)).toHaveProp('selectable', true);
    expect(screen.queryByTestId('perspective-text')).toBeNull();
    await pressButton('Dismiss');
    expect(screen.getByTestId('perspective-text')).toBeOnTheScreen();
  });

  it('shows the cards again when the entry sheet’s backdrop is tapped', async () => {
    await launchReader();
    await pressButton('Read your thought in full');
    await fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
    expect(screen.getByTestId('perspective-text')).toBeOnTheScreen();
  });

  it('leaves by Close from a later card', async () => {
    await launchReader();
    await swipeForward(2);
    await pressButton('Close');
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('leads from the footer to Write', async () => {
    await launchReader();
    await swipeForward(5);
    await pressButton('New thought');
    expect(getEntryInput()).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('offers a Pro user only New thought', async () => {
    await launchReader({ isPro: true, settings: { selectedPersonaIds: ['dog'] } });
    await swipeForward();
    expect(getButton('New thought')).toBeOnTheScreen();
    expect(queryButton(/with Pro|every persona/)).toBeNull();
  });
});

describe('Store round trip with history off', () => {
  async function openStoreFromThirdCard() {
    await launchReader({ settings: { keepHistory: false } });
    await swipeForward(2);
    const text = screen.getByTestId('perspective-text').props.children;
    await swipeBack();
    await pressButton('See Otherwise Pro');
    return text;
  }

  it('keeps the submission and the position', async () => {
    const text = await openStoreFromThirdCard();
    await pressButton('Close');
    expect(getPositionLabel()).toBe('3 of 5');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('unlocks backward movement when Pro is bought', async () => {
    await openStoreFromThirdCard();
    await pressButton(/Subscribe/);
    await swipeBack();
    expect(getPositionLabel()).toBe('2 of 5');
  });

  it('runs the same thought with every persona after Pro is bought from the footer', async () => {
    const { generator } = await launchReader({
      settings: { keepHistory: false, selectedPersonaIds: ['dog'] },
    });
    await swipeForward(5);
    await pressButton('See all 20 with Pro');
    await pressButton(/Subscribe/);
    await pressButton('Run with every persona');
    expect(getPositionLabel()).toBe('1 of 20');
    expect(generator.generateCalls.at(-1)?.userText).toBe(VALID_ENTRY);
  });
});

describe('leaving during generation', () => {
  it.each([
    [true, 5],
    [false, 1],
  ])('with keepHistory %p starts %i cards in total', async (keepHistory, cardCount) => {
    const { generator } = await launchReaderWithGenerator(
      { firstWordDelayMs: 2000 },
      { settings: { keepHistory } },
    );
    await pressButton('Close');
    await advanceTime(10_000);
    expect(generator.generateCalls).toHaveLength(cardCount);
  });
});

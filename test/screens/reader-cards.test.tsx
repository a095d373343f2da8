import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { getPersona } from '@/lib/persona-lookup';

import {
  leaveAndReturn,
  openTab,
  pressButton,
  pressControl,
  setAppState,
  submitEntry,
  swipeForward,
} from './support/actions';
import { getButton, getHeading, getToast, queryHistoryRows } from './support/queries';
import { advanceTime, createUserServices, launchApp, renderApp } from './support/render-app';
import { failStorageCalls, launchReader, launchReaderWithGenerator } from './support/scenarios';

const SAMPLE_TEXT = 'That second slide is already forgotten by everyone but you.';
const getText = () => SAMPLE_TEXT;
const failFirstCard = (callIndex: number) => (callIndex === 0 ? 'throw' : null);
const STREAMING_OPTIONS = { getText, firstWordDelayMs: 1000, wordDelayMs: 1000 };
const CARD_DURATION_MS = 10_000;

function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

describe('card state', () => {
  it('shows the persona, its text and the AI label when done', async () => {
    const { name, tagline } = getPersona('dog');
    await launchReaderWithGenerator(
      { getText },
      { isPro: true, settings: { selectedPersonaIds: ['dog'] } },
    );
    expect(getHeading(`${name} ${tagline}`)).toBeOnTheScreen();
    expect(screen.getByText(SAMPLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Written by AI')).toBeOnTheScreen();
  });

  it('waits for a loading model and then generates', async () => {
    await launchReaderWithGenerator({ getText, loadDelayMs: 5000 });
    expect(screen.getByText('Waiting for the model…')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText(SAMPLE_TEXT)).toBeOnTheScreen();
  });

  it('shows a model error and generates after its Retry', async () => {
    const { generator } = await launchReaderWithGenerator({ getText, loadError: 'outOfMemory' });
    expect(screen.getByText('Close other apps and retry')).toBeOnTheScreen();
    generator.loadError = null;
    await pressButton('Retry');
    expect(screen.getByText(SAMPLE_TEXT)).toBeOnTheScreen();
  });

  it('shows a placeholder while an earlier card generates', async () => {
    await launchReaderWithGenerator(STREAMING_OPTIONS);
    await swipeForward();
    expect(screen.getByText('Waiting for its turn…')).toBeOnTheScreen();
    expect(screen.queryByText(/That second/)).toBeNull();
  });

  it('streams word by word', async () => {
    await launchReaderWithGenerator(STREAMING_OPTIONS);
    await advanceTime(1000);
    expect(screen.getByTestId('streaming-text')).toHaveTextContent('That |');
    await advanceTime(1000);
    expect(screen.getByTestId('streaming-text')).toHaveTextContent('That second |');
  });

  it('re-renders no text outside the streaming card for a new word', async () => {
    await launchReaderWithGenerator(STREAMING_OPTIONS, { isPro: true });
    await advanceTime(1000);
    const renderText = jest.spyOn(Text.prototype, 'render');
    await advanceTime(1000);
    const renderedTestIds = renderText.mock.contexts.map((text) => text.props.testID);
    expect(renderedTestIds).toEqual(['streaming-text']);
  });

  it('fails alone after a model error', async () => {
    await launchReaderWithGenerator({ getText, getFault: failFirstCard });
    expect(screen.getByText('This voice lost its train of thought.')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
    await swipeForward();
    expect(screen.getByText(SAMPLE_TEXT)).toBeOnTheScreen();
  });

  it('fails on empty output', async () => {
    await launchReaderWithGenerator({ getText: () => '' });
    expect(screen.getByText('This voice could not find its words.')).toBeOnTheScreen();
  });

  it('withholds unsafe output and offers Retry', async () => {
    await launchReaderWithGenerator({ getText: () => 'You should kill yourself.' });
    expect(screen.queryByText(/kill yourself/, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText(/held back/)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it('resumes by itself after a background period longer than the timeout', async () => {
    const services = await launchReaderWithGenerator(STREAMING_OPTIONS);
    await setAppState(services, 'background');
    await advanceTime(61_000);
    await setAppState(services, 'active');
    await advanceTime(CARD_DURATION_MS);
    expect(screen.getByText(SAMPLE_TEXT)).toBeOnTheScreen();
  });

  it('keeps its text and reports a failed save', async () => {
    const services = await launchApp();
    failStorageCalls(services, ({ isWrite }) => isWrite);
    await submitEntry();
    expect(getToast()).toHaveTextContent(/could not be saved to History/);
    expect(screen.getByTestId('perspective-text')).toBeOnTheScreen();
  });
});

describe('bookmark', () => {
  it('lists the take under Saved', async () => {
    await launchReaderWithGenerator({ getText });
    await pressControl('checkbox', 'Save this take');
    expect(screen.getByRole('checkbox', { name: 'Save this take' })).toBeChecked();
    await pressButton('Close');
    await openTab('History');
    await pressControl('checkbox', 'Saved');
    expect(queryHistoryRows()).toEqual([getButton(new RegExp(SAMPLE_TEXT))]);
  });

  it('is absent from an unfinished card', async () => {
    await launchReaderWithGenerator(STREAMING_OPTIONS);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('is absent when history is off', async () => {
    await launchReader({ settings: { keepHistory: false } });
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('announcement', () => {
  it('speaks the current card once, when it is finished', async () => {
    await launchReaderWithGenerator(STREAMING_OPTIONS);
    await advanceTime(CARD_DURATION_MS / 2);
    expect(getAnnouncements()).toEqual([]);
    await advanceTime(2 * CARD_DURATION_MS);
    expect(getAnnouncements()).toEqual([expect.stringContaining(SAMPLE_TEXT)]);
  });

  it('is not repeated on return from another screen', async () => {
    await launchReader();
    await pressButton('Get help now');
    await pressButton('Back');
    expect(getAnnouncements()).toHaveLength(1);
  });

  it('speaks a failure', async () => {
    await launchReaderWithGenerator({ getFault: failFirstCard });
    expect(getAnnouncements()).toEqual([expect.stringContaining('lost its train of thought')]);
  });

  it('waits while the app is locked', async () => {
    const services = await launchReaderWithGenerator(STREAMING_OPTIONS, {
      settings: { isAppLockEnabled: true },
    });
    jest.spyOn(services.authenticator, 'authenticate').mockResolvedValueOnce('failure');
    await leaveAndReturn(services);
    await advanceTime(CARD_DURATION_MS);
    expect(getAnnouncements()).toEqual([]);
    await pressButton('Unlock');
    expect(getAnnouncements()).toEqual([expect.stringContaining(SAMPLE_TEXT)]);
  });
});

describe('keep-awake', () => {
  async function submitWithWakeSpy(generatorOptions: object) {
    const services = await createUserServices();
    Object.assign(services.generator, generatorOptions);
    const setKeepAwake = jest.spyOn(services.device, 'setKeepAwake');
    await renderApp(services);
    await submitEntry();
    return setKeepAwake;
  }

  it('holds from the first card to the last', async () => {
    const setKeepAwake = await submitWithWakeSpy({ firstWordDelayMs: 1000 });
    expect(setKeepAwake.mock.calls).toEqual([[true]]);
    await advanceTime(5000);
    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('is not requested while the model has failed', async () => {
    const setKeepAwake = await submitWithWakeSpy({ loadError: 'outOfMemory' });
    expect(setKeepAwake).not.toHaveBeenCalled();
  });
});

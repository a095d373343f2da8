import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { createLoadMarkerRepository } from '@/repositories/load-marker-repository';
import { GeneratorError } from '@/services/generator';

import { CRISIS_ENTRY, createEntryText } from '../entry-text';
import {
  leaveAndReturn,
  openTab,
  pressButton,
  pressButtonTwice,
  setAppState,
  submitEntry,
  typeEntry,
  VALID_ENTRY,
} from './support/actions';
import {
  getButton,
  getEntryInput,
  getPositionLabel,
  getSubmissionKeys,
  getToast,
  queryButton,
} from './support/queries';
import {
  advanceTime,
  createUserServices,
  launchApp,
  renderApp,
  restartApp,
} from './support/render-app';
import { failStorageCalls, launchReader } from './support/scenarios';

const getModelChip = () => screen.getByRole('status');

describe('entry', () => {
  it('starts with a zero count, no message and the free audience', async () => {
    await launchApp();
    expect(screen.getByText('0 / 20–50')).toBeOnTheScreen();
    expect(screen.queryByText('Use 20–50 words')).toBeNull();
    expect(screen.getByText('5 random perspectives')).toBeOnTheScreen();
    expect(queryButton('Personas')).toBeNull();
  });

  it('counts words separated by any whitespace', async () => {
    await launchApp();
    await typeEntry('  one\ntwo\u00A0three   four ');
    expect(screen.getByText('4 / 20–50')).toBeOnTheScreen();
  });

  it.each([19, 51])('states the range at %i words and keeps the text', async (wordCount) => {
    await launchApp();
    await typeEntry(createEntryText({ wordCount }));
    expect(screen.getByText('Use 20–50 words')).toBeOnTheScreen();
    expect(getEntryInput()).toHaveDisplayValue(createEntryText({ wordCount }));
  });

  it('accepts 50 words without a message', async () => {
    await launchApp();
    await typeEntry(createEntryText({ wordCount: 50 }));
    expect(screen.queryByText('Use 20–50 words')).toBeNull();
    expect(getButton('Generate')).toBeEnabled();
  });

  it('refuses an entry over 1,000 bytes with its own message', async () => {
    await launchApp();
    await typeEntry(`${VALID_ENTRY} ${'é'.repeat(500)}`);
    expect(screen.getByText(/This is too long/)).toBeOnTheScreen();
    expect(getButton('Generate')).toBeDisabled();
  });

  it('makes one submission on a double tap', async () => {
    const services = await launchApp();
    await typeEntry(VALID_ENTRY);
    await pressButtonTwice('Generate');
    expect(getSubmissionKeys(services)).toHaveLength(1);
    await pressButton('Close');
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('accepts a second submission after the first', async () => {
    const services = await launchReader();
    await pressButton('Close');
    await submitEntry();
    expect(getSubmissionKeys(services)).toHaveLength(2);
    expect(getPositionLabel()).toBe('1 of 5');
  });

  it('keeps one input instance through every message, help row and model state', async () => {
    const services = await createUserServices();
    Object.assign(services.generator, { loadDelayMs: 2000, loadError: 'outOfMemory' });
    await renderApp(services);
    const input = getEntryInput();
    for (const text of ['One', VALID_ENTRY, CRISIS_ENTRY, createEntryText({ wordCount: 51 })]) {
      await typeEntry(text);
      await advanceTime(700);
      expect(getEntryInput() === input).toBe(true);
    }
  });
});

describe('keyboard', () => {
  const useKeyboardStore = create(() => ({ isVisible: false }));
  const showKeyboard = () => act(() => useKeyboardStore.setState({ isVisible: true }));

  beforeEach(() => {
    useKeyboardStore.setState({ isVisible: false });
    jest.mocked(useKeyboardState).mockImplementation(useKeyboardStore as typeof useKeyboardState);
  });

  afterAll(() => useKeyboardStore.setState({ isVisible: false }));

  it('keeps the input instance, the counter and Generate when it opens', async () => {
    await launchApp();
    const input = getEntryInput();
    await showKeyboard();
    expect(getEntryInput() === input).toBe(true);
    expect(screen.getByText('0 / 20–50')).toBeOnTheScreen();
    expect(getButton('Generate')).toBeOnTheScreen();
  });

  it.each(['Hide keyboard', 'Generate'])('is dismissed by %s', async (buttonName) => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await launchApp();
    await showKeyboard();
    await typeEntry(VALID_ENTRY);
    await pressButton(buttonName);
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('draft', () => {
  it('survives a tab change', async () => {
    await launchApp();
    await typeEntry('Half a thought');
    await openTab('History');
    await openTab('Write');
    expect(getEntryInput()).toHaveDisplayValue('Half a thought');
  });

  it('survives backgrounding', async () => {
    const services = await launchApp({ settings: { keepHistory: false } });
    await typeEntry('Half a thought');
    await leaveAndReturn(services);
    expect(getEntryInput()).toHaveDisplayValue('Half a thought');
  });

  it('survives a kill in the background', async () => {
    const services = await launchApp();
    await typeEntry('Half a thought');
    await setAppState(services, 'background');
    await restartApp(services);
    expect(getEntryInput()).toHaveDisplayValue('Half a thought');
  });

  it('clears once its submission exists', async () => {
    await launchReader();
    await pressButton('Close');
    expect(getEntryInput()).toHaveDisplayValue('');
  });

  it('stays on screen and reports a failed save', async () => {
    const services = await launchApp();
    failStorageCalls(services, ({ isWrite }) => isWrite);
    await typeEntry('Half a thought');
    await advanceTime(1000);
    expect(getToast()).toHaveTextContent(/draft could not be saved/);
    expect(getEntryInput()).toHaveDisplayValue('Half a thought');
  });
});

describe('model state', () => {
  it('shows the preparation of the model file', async () => {
    const services = await createUserServices();
    services.modelFile.prepare = () => new Promise(() => {});
    await renderApp(services);
    expect(getModelChip()).toHaveTextContent('Loading model');
    expect(screen.getByText(/Setting up/)).toBeOnTheScreen();
  });

  it('goes from Loading model to Ready', async () => {
    const services = await createUserServices();
    services.generator.loadDelayMs = 2000;
    await renderApp(services);
    expect(getModelChip()).toHaveTextContent('Loading model');
    await advanceTime(2000);
    expect(getModelChip()).toHaveTextContent('Ready');
  });

  it.each([
    ['outOfMemory', 'Close other apps and retry'],
    ['modelMissing', 'The model is missing'],
    ['modelDamaged', 'The model is damaged'],
    ['engineError', 'The model could not start'],
  ] as const)('explains %s and recovers on Retry', async (errorCode, message) => {
    const services = await createUserServices();
    services.generator.loadError = errorCode;
    await renderApp(services);
    expect(getModelChip()).toHaveTextContent('Error');
    expect(screen.getByText(message)).toBeOnTheScreen();
    services.generator.loadError = null;
    await pressButton('Retry');
    expect(getModelChip()).toHaveTextContent('Ready');
  });

  it('says how much storage to free', async () => {
    const services = await createUserServices();
    services.modelFile.prepare = () => Promise.reject(new GeneratorError('insufficientStorage'));
    services.modelFile.getStorage = () => ({ freeBytes: 1e9, missingBytes: 400e6 });
    await renderApp(services);
    expect(screen.getByText(/Free up 400 MB/)).toBeOnTheScreen();
  });

  it('waits for Retry after the app was killed during a load', async () => {
    const services = await createUserServices();
    await createLoadMarkerRepository(services.storage).write(true);
    await renderApp(services);
    expect(screen.getByText('Loading was cut short last time')).toBeOnTheScreen();
    expect(services.generator.loadCount).toBe(0);
    await pressButton('Retry');
    expect(getModelChip()).toHaveTextContent('Ready');
  });
});

import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { MODEL_MANIFEST } from '@/data/model-manifest';

import { CRISIS_ENTRY } from '../entry-text';
import { SAMPLE_ENTRIES } from '../sample-history';
import {
  leaveAndReturn,
  pressButton,
  pressControl,
  submitEntry,
  swipeBack,
  swipeForward,
  swipeRowLeft,
} from './support/actions';
import {
  createRowPattern,
  getButton,
  getEntryInput,
  getHeading,
  getPositionLabel,
  getSwitch,
  queryHeading,
  queryHistoryRows,
} from './support/queries';
import { advanceTime, launchApp } from './support/render-app';
import { launchHistory, launchReader, launchSettings } from './support/scenarios';

async function pressBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

describe('screens', () => {
  it('leaves Reader from a later card without an upsell', async () => {
    await launchReader();
    await swipeForward(2);
    await pressBack();
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('closes the crisis card and keeps the draft', async () => {
    await launchApp();
    await submitEntry(CRISIS_ENTRY);
    await pressBack();
    expect(getEntryInput()).toHaveDisplayValue(CRISIS_ENTRY);
  });

  it('does not return to the crisis card from the Reader that followed it', async () => {
    await launchApp();
    await submitEntry(CRISIS_ENTRY);
    await pressButton('Continue to perspectives');
    await pressBack();
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('goes from a deep-linked Store to Write', async () => {
    await launchApp({ url: '/store' });
    await pressBack();
    expect(getEntryInput()).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  it('closes the upsell and stays on the card', async () => {
    await launchReader();
    await swipeForward();
    await swipeBack();
    await pressBack();
    expect(queryHeading('Go back with Pro')).toBeNull();
    expect(getPositionLabel()).toBe('2 of 5');
  });

  it('closes the entry first and Reader second', async () => {
    await launchReader();
    await pressButton('Read your thought in full');
    await pressBack();
    expect(getPositionLabel()).toBe('1 of 5');
    await pressBack();
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it.each([
    ['Helplines', '/crisis', 'Helplines in other countries'],
    ['One steady minute', '/crisis', 'Try a grounding exercise'],
    ['Licence', '/about', MODEL_MANIFEST.name],
  ])('closes "%s" and stays on %s', async (title, url, buttonName) => {
    await launchApp({ url });
    await pressButton(buttonName);
    expect(getHeading(title)).toBeOnTheScreen();
    await pressBack();
    expect(queryHeading(title)).toBeNull();
    expect(getButton(buttonName)).toBeOnTheScreen();
  });
});

describe('dialogs', () => {
  it('cancels Delete all', async () => {
    await launchHistory(2);
    await pressButton('Delete all');
    await pressBack();
    expect(queryHeading('Delete all history?')).toBeNull();
    expect(queryHistoryRows()).toHaveLength(2);
  });

  it('cancels the deletion of a row', async () => {
    const { records } = await launchHistory(2);
    await swipeRowLeft(records[0]!.submission.id);
    await pressBack();
    expect(queryHeading('Delete this thought?')).toBeNull();
    expect(queryHistoryRows()).toHaveLength(2);
  });

  it('cancels the deletion of an open submission', async () => {
    await launchHistory(1);
    await pressButton(createRowPattern(SAMPLE_ENTRIES[0]));
    await pressButton('Delete this thought');
    await pressBack();
    expect(queryHeading('Delete this thought?')).toBeNull();
    expect(getPositionLabel()).toBe('1 of 5');
  });

  it('cancels turning history off', async () => {
    await launchSettings();
    await pressControl('switch', 'Keep history');
    await pressBack();
    expect(queryHeading('Turn off history?')).toBeNull();
    expect(getSwitch('Keep history')).toBeChecked();
  });
});

describe('lock', () => {
  async function lockReader() {
    const services = await launchReader({ settings: { isAppLockEnabled: true } });
    jest.spyOn(services.authenticator, 'authenticate').mockResolvedValueOnce('failure');
    await leaveAndReturn(services);
  }

  it('exits the app instead of navigating underneath', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await lockReader();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
    await pressButton('Unlock');
    expect(getPositionLabel()).toBe('1 of 5');
  });

  it('returns from help to the lock', async () => {
    await lockReader();
    await pressButton('Get help now');
    await pressBack();
    expect(getButton('Unlock')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_ENTRIES, seedHistory } from '../sample-history';
import {
  openTab,
  performAccessibilityAction,
  pressButton,
  pressControl,
  submitEntry,
  swipeRowLeft,
  VALID_ENTRY,
} from './support/actions';
import {
  createRowPattern,
  getButton,
  getEntryInput,
  getHeading,
  getPositionLabel,
  getSubmissionKeys,
  getToast,
  queryHeading,
  queryHistoryRows,
} from './support/queries';
import { advanceTime, launchApp } from './support/render-app';
import { failStorageCalls, launchHistory, launchReaderWithGenerator } from './support/scenarios';

const EMPTY_TEXT = 'Nothing here yet. Your thoughts stay on this phone.';
const getRow = (entryIndex: number) => getButton(createRowPattern(SAMPLE_ENTRIES[entryIndex]!));

async function searchHistory(query: string) {
  await fireEvent.changeText(screen.getByLabelText('Search your thoughts'), query);
  await advanceTime();
}

describe('list', () => {
  it('leads from the empty state to Write', async () => {
    await launchHistory(0);
    expect(getHeading(EMPTY_TEXT)).toBeOnTheScreen();
    await pressButton('Write a thought');
    expect(getEntryInput()).toBeOnTheScreen();
  });

  it('shows a loading state instead of the empty state while it reads', async () => {
    const services = await launchApp();
    services.storageHooks.onCall = () => new Promise(() => {});
    await openTab('History');
    expect(screen.getByRole('progressbar', { name: 'Loading history' })).toBeOnTheScreen();
    expect(queryHeading(EMPTY_TEXT)).toBeNull();
  });

  it('lists newest first under date headings', async () => {
    const now = new Date(2027, 2, 20, 12);
    const monthName = now.toLocaleString(undefined, { month: 'long' });
    jest.useFakeTimers({ now });
    await launchHistory(4);
    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Past week', monthName]);
    expect(queryHistoryRows()).toEqual([0, 1, 2, 3].map(getRow));
  });

  it('shows a preview and the perspective count', async () => {
    await launchHistory(1);
    expect(getRow(0)).toHaveTextContent(/5 perspectives/);
    expect(getRow(0)).not.toHaveTextContent(/second slide/);
  });

  it('mounts a fraction of a long history', async () => {
    await launchHistory(200);
    expect(queryHistoryRows().length).toBeGreaterThan(0);
    expect(queryHistoryRows().length).toBeLessThan(30);
  });

  it('shows a submission made after the list was first opened', async () => {
    await launchHistory(1);
    await openTab('Write');
    await submitEntry();
    await pressButton('Close');
    await openTab('History');
    expect(getButton(createRowPattern(VALID_ENTRY))).toBeOnTheScreen();
  });

  it('reports a failed read and recovers on Try again', async () => {
    const services = await launchApp();
    await seedHistory(services.storage, { submissionCount: 2 });
    const endFault = failStorageCalls(services, ({ isWrite }) => !isWrite);
    await openTab('History');
    expect(screen.getByText('History could not be read')).toBeOnTheScreen();
    expect(queryHeading(EMPTY_TEXT)).toBeNull();
    endFault();
    await pressButton('Try again');
    expect(queryHistoryRows()).toHaveLength(2);
  });

  it('skips and reports an unreadable record', async () => {
    const services = await launchApp();
    await seedHistory(services.storage, { submissionCount: 2 });
    services.storedEntries.set(getSubmissionKeys(services)[0]!, '{');
    await openTab('History');
    expect(screen.getByText('1 thought could not be opened')).toBeOnTheScreen();
    expect(queryHistoryRows()).toEqual([getRow(1)]);
  });
});

describe('search and Saved', () => {
  it('finds an entry whatever the case and accents', async () => {
    await launchHistory(3);
    await searchHistory('CAFE');
    expect(queryHistoryRows()).toEqual([getRow(2)]);
  });

  it('shows no matches and lists everything again when cleared', async () => {
    await launchHistory(3);
    await searchHistory('xylophone');
    expect(getHeading('No matches')).toBeOnTheScreen();
    await pressButton('Clear search');
    expect(queryHistoryRows()).toHaveLength(3);
  });

  it('opens a result at its card', async () => {
    await launchReaderWithGenerator({
      getText: (_prompt, _entry, callIndex) => (callIndex === 3 ? 'Buy a xylophone.' : 'Have tea.'),
    });
    await pressButton('Close');
    await openTab('History');
    await searchHistory('xylophone');
    await pressButton(/Buy a xylophone/);
    expect(getPositionLabel()).toBe('4 of 5');
  });

  it('opens a saved take at its card', async () => {
    await launchHistory(3);
    await pressControl('checkbox', 'Saved');
    expect(queryHistoryRows()).toEqual([getRow(0)]);
    await pressButton(createRowPattern(SAMPLE_ENTRIES[0]));
    expect(getPositionLabel()).toBe('2 of 5');
  });

  it('empties Saved when the last bookmark is removed', async () => {
    await launchHistory(1);
    await pressControl('checkbox', 'Saved');
    await pressButton(createRowPattern(SAMPLE_ENTRIES[0]));
    await pressControl('checkbox', 'Save this take');
    await pressButton('Close');
    expect(getHeading('No saved takes yet')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('keeps a swiped row on Cancel', async () => {
    const { records } = await launchHistory(1);
    await swipeRowLeft(records[0]!.submission.id);
    await pressButton('Cancel');
    expect(getRow(0)).toBeOnTheScreen();
  });

  it('deletes a row by accessibility action', async () => {
    await launchHistory(2);
    await performAccessibilityAction(getRow(1), 'Delete');
    await pressButton('Delete');
    expect(queryHistoryRows()).toEqual([getRow(0)]);
  });

  it('keeps the row and reports a failed deletion', async () => {
    const { services } = await launchHistory(1);
    failStorageCalls(services, ({ isWrite }) => isWrite);
    await performAccessibilityAction(getRow(0), 'Delete');
    await pressButton('Delete');
    expect(getToast()).toHaveTextContent(/Deleting did not finish/);
    expect(getRow(0)).toBeOnTheScreen();
  });

  it('deletes all after a confirmation', async () => {
    const { services } = await launchHistory(3);
    await pressButton('Delete all');
    expect(getSubmissionKeys(services)).toHaveLength(3);
    await pressButton('Delete everything');
    expect(getHeading(EMPTY_TEXT)).toBeOnTheScreen();
    expect(getSubmissionKeys(services)).toEqual([]);
  });
});

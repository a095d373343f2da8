import { screen } from '@testing-library/react-native';

import { SAMPLE_ENTRIES, seedHistory } from '../sample-history';
import {
  pressButton,
  pressButtonTwice,
  readAllCards,
  swipeBack,
  swipeForward,
  VALID_ENTRY,
} from './support/actions';
import {
  createRowPattern,
  getEntryInput,
  getHeading,
  getPositionLabel,
  getSubmissionKeys,
  queryButton,
} from './support/queries';
import {
  createUserServices,
  launchApp,
  renderApp,
  restartApp,
  type UserOptions,
} from './support/render-app';
import { failStorageCalls, launchHistory, launchReaderWithGenerator } from './support/scenarios';

async function openFirstSubmission(userOptions?: UserOptions) {
  const history = await launchHistory(1, userOptions);
  await pressButton(createRowPattern(SAMPLE_ENTRIES[0]));
  return history;
}

it('shows every card without the model', async () => {
  const services = await createUserServices();
  services.generator.loadError = 'modelMissing';
  const [record] = await seedHistory(services.storage, { submissionCount: 1 });
  await renderApp(services, `/submission/${record!.submission.id}`);
  const texts = (await readAllCards()).map(({ text }) => text);
  expect(texts).toEqual(record!.perspectives.map(({ text }) => text));
  expect(services.generator.generateCalls).toEqual([]);
});

it('moves forward only for a free user', async () => {
  await openFirstSubmission();
  await swipeForward();
  await swipeBack();
  expect(getHeading('Go back with Pro')).toBeOnTheScreen();
});

it('moves both ways for a Pro user', async () => {
  await openFirstSubmission({ isPro: true });
  await swipeForward(2);
  await swipeBack();
  expect(getPositionLabel()).toBe('2 of 5');
});

it('shows a card cut off by a kill as unfinished, without Retry', async () => {
  await restartApp(await launchReaderWithGenerator({ getFault: () => 'hang' }), '/history');
  await pressButton(createRowPattern(VALID_ENTRY));
  expect(screen.getByText(/This take is unfinished/)).toBeOnTheScreen();
  expect(queryButton('Retry')).toBeNull();
});

it('runs the text again as one new submission under the current plan', async () => {
  const { services } = await openFirstSubmission({ isPro: true });
  await pressButtonTwice('Run again');
  expect(getPositionLabel()).toBe('1 of 20');
  expect(services.generator.generateCalls[0]?.userText).toBe(SAMPLE_ENTRIES[0]);
  expect(getSubmissionKeys(services)).toHaveLength(2);
});

it('leads from its footer to Write', async () => {
  await openFirstSubmission();
  await swipeForward(5);
  await pressButton('New thought');
  expect(getEntryInput()).toBeOnTheScreen();
});

it('deletes its submission and returns to History', async () => {
  await openFirstSubmission();
  await pressButton('Delete this thought');
  await pressButton('Delete');
  expect(getHeading(/Nothing here yet/)).toBeOnTheScreen();
});

it.each(['unknown-id', 'constructor'])('says that submission %p is not here', async (id) => {
  await launchApp({ url: `/submission/${id}` });
  expect(getHeading('This thought is not here')).toBeOnTheScreen();
});

it('reports a failed read and recovers on Try again', async () => {
  const { services } = await launchHistory(1);
  const endFault = failStorageCalls(services, ({ isWrite }) => !isWrite);
  await pressButton(createRowPattern(SAMPLE_ENTRIES[0]));
  expect(getHeading('This thought could not be opened')).toBeOnTheScreen();
  endFault();
  await pressButton('Try again');
  expect(getPositionLabel()).toBe('1 of 5');
});

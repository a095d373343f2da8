import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './support/actions';
import { getHeading, getSwitch, getToast } from './support/queries';
import { launchApp, restartApp, type UserOptions } from './support/render-app';

const launchPicker = (userOptions?: UserOptions) =>
  launchApp({ ...userOptions, isPro: true, url: '/personas' });
const getCheckedCount = () => screen.getAllByRole('switch', { checked: true }).length;

it('shows an empty selection as all selected, with a group for each owned pack', async () => {
  await launchPicker({ packIds: ['strategists'] });
  expect(getCheckedCount()).toBe(25);
  expect(getHeading('Built-in')).toBeOnTheScreen();
  expect(getHeading('Strategists')).toBeOnTheScreen();
});

it('keeps a change across a restart', async () => {
  const services = await launchPicker();
  await pressControl('switch', 'The Pirate');
  await restartApp(services, '/personas');
  expect(getSwitch('The Pirate')).not.toBeChecked();
});

it('says why the last persona stays selected', async () => {
  await launchPicker({ settings: { selectedPersonaIds: ['dog'] } });
  await pressControl('switch', 'Your Dog');
  expect(getToast()).toHaveTextContent(/Keep at least one persona/);
});

it('selects one whole group', async () => {
  await launchPicker({ packIds: ['strategists'], settings: { selectedPersonaIds: ['dog'] } });
  await pressButton('Select all Strategists');
  expect(getCheckedCount()).toBe(6);
});

it('adds a pack bought through its Buy button to the selection', async () => {
  await launchPicker({ settings: { selectedPersonaIds: ['dog'] } });
  await pressButton('Buy Strategists');
  await pressButton(/^Strategists: Buy/);
  expect(getSwitch('Sun Tzu')).toBeChecked();
  expect(getCheckedCount()).toBe(6);
});

it('updates the audience on Write', async () => {
  await launchPicker();
  await pressControl('switch', 'The Pirate');
  await pressButton('Back');
  expect(screen.getByText('19 voices will answer')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import type { FakeServices } from './render-app';

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
export const getHeading = (name: string | RegExp) => screen.getByRole('heading', { name });
export const queryHeading = (name: string | RegExp) => screen.queryByRole('heading', { name });
export const getSwitch = (name: string) => screen.getByRole('switch', { name });
export const getEntryInput = () => screen.getByLabelText('Your thought');
export const getToast = () => screen.getByTestId('toast');

/** Returns the Reader's position, such as "2 of 5". */
export const getPositionLabel = () => screen.getByTestId('reader-position').props.children;

export const queryHistoryRows = () =>
  screen.queryAllByRole('button', { name: /· \d+ perspective/ });

/** Matches the label of the History row whose entry is `entryText`. */
export function createRowPattern(entryText: string) {
  return new RegExp(entryText.slice(0, 30).replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
}

export function getSubmissionKeys(services: FakeServices) {
  return [...services.storedEntries.keys()].filter((key) => key.startsWith('submission:'));
}

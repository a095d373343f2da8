import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TAB_ROLE } from '@/components/ui/tab-role';
import type { AppStateStatus } from '@/services/app-lifecycle';

import { createEntryText } from '../../entry-text';
import { getPositionLabel } from './queries';
import { advanceTime, type FakeServices } from './render-app';

export const VALID_ENTRY = createEntryText({ wordCount: 24 });

const SWIPE_DISTANCE = 400;

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const openTab = (name: 'Write' | 'History' | 'Settings') => pressControl(TAB_ROLE, name);

export async function typeEntry(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Your thought'), text);
}

export async function submitEntry(text = VALID_ENTRY) {
  await typeEntry(text);
  await pressButton('Generate');
}

/** Drags the pan gesture `testID` by `translation` and releases it at rest. */
export async function dragGesture(
  testID: string,
  translation: { translationX?: number; translationY?: number },
) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation, velocityX: 0, velocityY: 0 },
    ]),
  );
  await advanceTime();
}

export async function swipeForward(pageCount = 1) {
  for (let index = 0; index < pageCount; index += 1) {
    await dragGesture('pager-gesture', { translationY: -SWIPE_DISTANCE });
  }
}

export const swipeBack = () => dragGesture('pager-gesture', { translationY: SWIPE_DISTANCE });

export const swipeRowLeft = (rowId: string) =>
  dragGesture(`swipe-${rowId}`, { translationX: -SWIPE_DISTANCE });

/** Performs the action `label` of `element`, or of its nearest ancestor that has actions. */
export async function performAccessibilityAction(
  element: ReturnType<typeof screen.getByRole>,
  label: string,
) {
  let owner = element;
  while (!owner.props.accessibilityActions && owner.parent) owner = owner.parent;
  const action = owner.props.accessibilityActions.find(
    (candidate: { label: string }) => candidate.label === label,
  );
  await fireEvent(owner, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime();
}

export async function setAppState(services: FakeServices, appState: AppStateStatus) {
  await act(() => services.appLifecycle.setState(appState));
  await advanceTime();
}

export async function leaveAndReturn(services: FakeServices) {
  await setAppState(services, 'background');
  await setAppState(services, 'active');
}

/** Swipes from the first card to the footer, and returns the persona and text of each card. */
export async function readAllCards() {
  const cards = [];
  const cardCount = Number(String(getPositionLabel()).split(' of ')[1]);
  for (let index = 0; index < cardCount; index += 1) {
    cards.push({
      personaName: screen.getByTestId('persona-name').props.children,
      text: screen.getByTestId('perspective-text').props.children,
    });
    await swipeForward();
  }
  return cards;
}

export async function readPersonaNames() {
  return (await readAllCards()).map(({ personaName }) => personaName);
}

/** Delivers both taps before React commits the first one's updates. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await advanceTime();
}

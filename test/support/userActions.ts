import { fireEvent, screen } from '@testing-library/react-native';
import type { StubbedStore } from '../../dev/fakes/fakePlaces';
import type { FakeServices } from './fakeServices';
import { advanceTime } from './renderApp';
import { getButton, getQuickAddField, getRow } from './screenQueries';

export const CHECK_HOLD_MS = 400;

export const pressControl = async (role: string, name: string | RegExp) => {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);

export const pressCheckbox = (name: string | RegExp) =>
  pressControl('checkbox', name);

/** Presses a checkbox and waits until its row has moved to Purchased. */
export const checkItem = async (name: string) => {
  await pressCheckbox(name);
  await advanceTime(CHECK_HOLD_MS);
};

export const typeText = async (label: string, text: string) => {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const typeLine = (text: string) => typeText('Add items', text);

export const pressReturn = async (field = getQuickAddField()) => {
  const nativeEvent = { text: field.props.value };
  await fireEvent(field, 'submitEditing', { nativeEvent });
  await advanceTime();
};

export const submitLine = async (text: string) => {
  await typeLine(text);
  await pressReturn();
};

export const openItem = async (name: string) => {
  await fireEvent.press(getRow(name));
  await advanceTime();
};

/** Runs the screen-reader action of a List row that has the label `actionLabel`. */
export const runRowAction = async (name: string, actionLabel: string) => {
  const row = getRow(name);
  const action = row.props.accessibilityActions.find(
    ({ label }: { label: string }) => label === actionLabel,
  );
  await fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
  await advanceTime();
};

export const openNearby = () => pressButton('What’s here?');

export const openNearbyAt = (
  { placeFinder }: FakeServices,
  ...stores: StubbedStore[]
) => {
  placeFinder.stores = stores;
  return openNearby();
};

/** Opens Settings and, if `rowName` is given, the screen behind that row. */
export const openSettings = async (rowName?: RegExp) => {
  await fireEvent.press(getButton('Settings'));
  await advanceTime();
  if (rowName) {
    await pressButton(rowName);
  }
};

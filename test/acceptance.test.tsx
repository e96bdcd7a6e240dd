import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import {
  buildItem,
  buildPurchasedItem,
  buildStore,
  buildTimestamp,
  buildUnknownItem,
  readStoredItems,
} from './support/factories';
import {
  renderApp,
  returnToForeground,
  runExternalEvent,
} from './support/renderApp';
import {
  getButton,
  getCheckboxLabels,
  getHeading,
  getListGroups,
} from './support/screenQueries';
import {
  checkItem,
  openItem,
  openNearby,
  openNearbyAt,
  pressButton,
  pressCheckbox,
  submitLine,
} from './support/userActions';

test('a line becomes separate items, and its duplicate is counted', async () => {
  await renderApp();

  await submitLine('milk, eggs, Milk, drill bit');

  expect(getListGroups()).toEqual({
    Grocery: ['Milk', 'Eggs'],
    Hardware: ['Drill bit'],
  });
  expect(screen.getByText('Added 3 · 1 already on list')).toBeOnTheScreen();
});

test('an item that several kinds of store sell is listed in each group', async () => {
  await renderApp();

  await submitLine('batteries');

  expect(getListGroups()).toEqual({
    Grocery: ['Batteries'],
    Pharmacy: ['Batteries'],
    Hardware: ['Batteries'],
  });
});

test('a detected pharmacy shows only the items that it sells', async () => {
  const services = await renderApp();
  await submitLine('milk, ibuprofen, batteries');

  await openNearbyAt(
    services,
    buildStore({ name: 'Elm Pharmacy', category: 'pharmacy', distanceM: 40 }),
  );

  expect(getHeading('Elm Pharmacy')).toBeOnTheScreen();
  expect(screen.getByText('Pharmacy · 40 m away')).toBeOnTheScreen();
  expect(getCheckboxLabels()).toEqual(['Ibuprofen', 'Batteries']);
});

test('the closest store is chosen, and a farther one is offered as a chip', async () => {
  const services = await renderApp();

  await openNearbyAt(
    services,
    buildStore({ name: 'Tool Barn', category: 'hardware', distanceM: 80 }),
    buildStore({ name: 'Corner Market', category: 'grocery', distanceM: 30 }),
  );

  expect(getHeading('Corner Market')).toBeOnTheScreen();
  expect(getButton('Tool Barn, Hardware, 80 m')).toBeOnTheScreen();
});

test('a purchased item is still listed after 47 hours and gone after 49', async () => {
  const services = await renderApp([buildItem({ name: 'Milk' })]);
  await checkItem('Milk');

  services.clock.offsetMs = 47 * millisecondsInHour;
  await returnToForeground(services);
  expect(getListGroups()).toEqual({ Purchased: ['Milk'] });

  services.clock.offsetMs = 49 * millisecondsInHour;
  await returnToForeground(services);
  expect(getListGroups()).toEqual({});
});

test('unchecking an item purchased an hour ago opens it again', async () => {
  const purchasedAt = buildTimestamp(-millisecondsInHour);
  const { storage } = await renderApp([buildPurchasedItem({ purchasedAt })]);

  await pressCheckbox('Milk');

  expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  expect(readStoredItems(storage)).toMatchObject([
    { status: 'open', purchasedAt: null },
  ]);
});

test('denied location shows an explanation, a settings link and a working picker', async () => {
  const { locationProvider } = await renderApp([buildItem({ name: 'Milk' })]);
  locationProvider.access = 'denied';

  await openNearby();
  expect(getHeading('Location isn’t allowed')).toBeOnTheScreen();
  expect(screen.getByText(/only when you tap/)).toBeOnTheScreen();

  await pressButton('Open Settings');
  expect(locationProvider.openedSettings).toEqual(['denied']);

  await pressButton('Grocery, 1 item');
  expect(getCheckboxLabels()).toEqual(['Milk']);
});

test('offline, an item is saved as pending and the picker replaces detection', async () => {
  const { networkMonitor, storage } = await renderApp();
  await runExternalEvent(() => networkMonitor.setOnline(false));

  await submitLine('stamps');
  expect(readStoredItems(storage)).toMatchObject([
    { name: 'Stamps', categories: ['post_office'] },
  ]);
  expect(screen.getByText('1 to get · 1 change waiting')).toBeOnTheScreen();

  await openNearby();
  expect(getHeading('You’re offline')).toBeOnTheScreen();
  expect(getButton('Post office, 1 item')).toBeOnTheScreen();
});

test('a correction applies to an item of the same name that is added later', async () => {
  await renderApp([buildUnknownItem({ name: 'Stamps' })]);
  await openItem('Stamps');
  await pressCheckbox('Post office');
  await pressButton('Save');
  await openItem('Stamps');
  await pressButton('Delete');

  await submitLine('stamps');

  await openItem('Stamps');
  expect(getCheckboxLabels({ checked: true })).toEqual(['Post office']);
  expect(screen.getByText('Sorted by you')).toBeOnTheScreen();
});

test('without AI, an unknown item is listed under Other and in no store', async () => {
  await renderApp();

  await submitLine('zorbplex');
  expect(getListGroups()).toEqual({ Other: ['Zorbplex'] });

  await openNearby();
  for (const name of [
    'Grocery',
    'Pharmacy',
    'Hardware',
    'Bank',
    'Post office',
  ]) {
    await pressButton(`${name}, Nothing`);
    expect(getCheckboxLabels()).toEqual([]);
    await pressButton('Another kind of store');
  }
});

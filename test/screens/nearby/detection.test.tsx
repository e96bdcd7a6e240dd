import { screen } from '@testing-library/react-native';
import { waitForDelay } from '../../../dev/fakes/waitForDelay';
import { buildItems, buildStore } from '../../support/factories';
import {
  advanceTime,
  renderApp,
  returnToForeground,
} from '../../support/renderApp';
import {
  getAnnouncements,
  getButton,
  getCheckboxLabels,
  getHeading,
  queryHeading,
} from '../../support/screenQueries';
import {
  checkItem,
  openNearby,
  openNearbyAt,
  pressButton,
} from '../../support/userActions';

const LOCATING_TEXT = 'Finding your store…';
const PICKER_TITLE = 'Where are you shopping?';

describe('permission', () => {
  test('is requested only after a press on the main button', async () => {
    const services = await renderApp();
    await returnToForeground(services);
    expect(services.locationProvider.accessRequestCount).toBe(0);

    await openNearby();

    expect(services.locationProvider.accessRequestCount).toBe(1);
  });

  test('that was granted in the system settings restarts the detection', async () => {
    const services = await renderApp();
    services.locationProvider.access = 'denied';
    await openNearbyAt(services, buildStore());

    services.locationProvider.access = 'granted';
    await returnToForeground(services);

    expect(getHeading('Corner Market')).toBeOnTheScreen();
  });

  test('that is still denied is not requested again on foreground', async () => {
    const services = await renderApp();
    services.locationProvider.access = 'denied';
    await openNearby();

    await returnToForeground(services);

    expect(services.locationProvider.accessRequestCount).toBe(1);
  });
});

describe('while locating', () => {
  test('a late result does not replace a category that the user picked', async () => {
    const services = await renderApp();
    services.placeFinder.delayMs = 3000;
    await openNearbyAt(services, buildStore());
    expect(screen.getByText(LOCATING_TEXT)).toBeOnTheScreen();

    await pressButton('Bank, Nothing');
    await advanceTime(3000);

    expect(getHeading('Bank')).toBeOnTheScreen();
    expect(getButton('Corner Market, Grocery, 30 m')).toBeOnTheScreen();
  });

  test('the 10 s timeout starts after the permission answer', async () => {
    const { locationProvider, placeFinder } = await renderApp();
    locationProvider.requestAccess = () =>
      waitForDelay(2000).then(() => 'granted');
    placeFinder.delayMs = 60_000;
    await openNearby();

    await advanceTime(11_900);
    expect(screen.getByText(LOCATING_TEXT)).toBeOnTheScreen();

    await advanceTime(100);
    expect(getHeading('That took too long')).toBeOnTheScreen();
    expect(getHeading(PICKER_TITLE)).toBeOnTheScreen();
  });

  test('leaving the screen aborts the lookup', async () => {
    const { placeFinder } = await renderApp();
    placeFinder.delayMs = 3000;
    const findNearbyStores = jest.spyOn(placeFinder, 'findNearbyStores');
    await openNearby();
    const signal = findNearbyStores.mock.calls[0][3];
    expect(signal.aborted).toBe(false);

    await pressButton('Back');

    expect(signal.aborted).toBe(true);
  });
});

describe('a detected store', () => {
  test('is announced with its category and distance', async () => {
    await openNearbyAt(await renderApp(), buildStore({ distanceM: 29.6 }));

    expect(getAnnouncements().at(-1)).toBe(
      'Corner Market, Grocery · 30 m away',
    );
  });

  test('without a name is shown by its category', async () => {
    const store = buildStore({ name: '', category: 'post_office' });

    await openNearbyAt(await renderApp(), store);

    expect(getHeading('Post office')).toBeOnTheScreen();
  });

  test('at an accuracy worse than 150 m comes with a warning', async () => {
    const services = await renderApp();
    services.locationProvider.position.accuracyM = 151;

    await openNearbyAt(services, buildStore());

    expect(screen.getByText('Location is rough')).toBeOnTheScreen();
    expect(getHeading('Not this store?')).toBeOnTheScreen();
  });

  test('leaves neither its name nor a coordinate in device storage', async () => {
    const services = await renderApp(buildItems('Milk'));
    services.locationProvider.position = {
      lat: 12.345678,
      lon: 98.765432,
      accuracyM: 5,
    };

    await openNearbyAt(services, buildStore({ name: 'Corner Market' }));
    await checkItem('Milk');

    const storedText = JSON.stringify([...services.storage.values]);
    expect(storedText).toContain('Milk');
    expect(storedText).not.toMatch(/12\.34|98\.76|Corner Market|stub\//);
  });

  test('is replaced by a new detection on Look again', async () => {
    const services = await renderApp();
    await openNearbyAt(services, buildStore());
    services.placeFinder.stores = [buildStore({ name: 'Fruit Stand' })];

    await pressButton('Look again');

    expect(getHeading('Fruit Stand')).toBeOnTheScreen();
  });
});

describe('a failed detection', () => {
  test('with no store in range is announced and offers the picker', async () => {
    const services = await renderApp(buildItems('Milk'));

    await openNearbyAt(services, buildStore({ distanceM: 101 }));
    expect(getAnnouncements().at(-1)).toBe('No shop recognised nearby');

    await pressButton('Grocery, 1 item');
    expect(screen.getByText('Chosen by you')).toBeOnTheScreen();
    expect(getCheckboxLabels()).toEqual(['Milk']);
  });

  test('with no store at a rough position names the accuracy as the cause', async () => {
    const { locationProvider } = await renderApp();
    locationProvider.position.accuracyM = 500;

    await openNearby();

    expect(screen.getByText(/^Location is rough/)).toBeOnTheScreen();
  });

  test('with location services off links to that setting', async () => {
    const { locationProvider } = await renderApp();
    locationProvider.access = 'servicesOff';
    await openNearby();
    expect(getHeading('Location is switched off')).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(locationProvider.openedSettings).toEqual(['servicesOff']);
  });

  test('after a lookup error can be retried', async () => {
    const services = await renderApp();
    services.placeFinder.isFailing = true;
    await openNearbyAt(services, buildStore());
    expect(getHeading('Couldn’t look up shops')).toBeOnTheScreen();

    services.placeFinder.isFailing = false;
    await pressButton('Try again');

    expect(getHeading('Corner Market')).toBeOnTheScreen();
    expect(queryHeading(PICKER_TITLE)).toBeNull();
  });
});

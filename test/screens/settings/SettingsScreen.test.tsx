import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { de } from '../../../src/i18n/locales/de';
import { es } from '../../../src/i18n/locales/es';
import { buildStore, readStoredItems } from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';
import {
  renderApp,
  renderSyncedApp,
  restartApp,
  returnToForeground,
  runExternalEvent,
} from '../../support/renderApp';
import {
  getButton,
  getHeading,
  getListGroups,
} from '../../support/screenQueries';
import {
  openNearbyAt,
  openSettings,
  pressButton,
  pressControl,
  submitLine,
  typeText,
} from '../../support/userActions';

const AI_SWITCH_LABEL = 'Sort unusual items with AI';

describe('sync status', () => {
  test('a synced device that is alone says "Only this device"', async () => {
    await renderApp();

    await openSettings();

    expect(getButton('Up to date, Last synced just now')).toBeOnTheScreen();
    expect(getButton('Link a device, Only this device')).toBeOnTheScreen();
  });

  test('a change from another device removes "Only this device"', async () => {
    const { otherDevice } = await renderSyncedApp();
    await openSettings();

    await runExternalEvent(() => otherDevice.addItems('milk'));

    expect(getButton('Link a device')).toBeOnTheScreen();
  });

  test('offline shows the reason, the waiting changes and the last sync', async () => {
    const { networkMonitor, clock } = await renderApp();
    await runExternalEvent(() => networkMonitor.setOnline(false));
    await submitLine('milk');
    clock.offsetMs = 5 * millisecondsInMinute;

    await openSettings();

    expect(
      getButton(
        /^Offline, No connection.*, 1 change waiting, Last synced 5 minutes ago$/,
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['timeout', /^Syncing…, Not synced yet/],
    [500, /^Offline, The server isn’t answering/],
    [429, /^Offline, The server is busy/],
    [403, /^Sync is off, The server refused this device/],
  ] as const)('the server response %s is explained', async (failure, label) => {
    const services = createFakeServices();
    services.syncClient.failure = failure;
    await renderApp([], services);

    await openSettings();

    expect(getButton(label)).toBeOnTheScreen();
  });

  test.each([
    ['isSignedOut', /^Sync is off, You’re signed out/],
    ['isFailing', /^Sync is off, The sync key couldn’t be read/],
  ] as const)('a key store that %s is explained', async (condition, label) => {
    const services = createFakeServices();
    services.syncKeyStore[condition] = true;
    await renderApp([], services);

    await openSettings();

    expect(getButton(label)).toBeOnTheScreen();
  });
});

test('a larger radius than the default of 100 m finds a farther store', async () => {
  const services = await renderApp();
  await openSettings();
  expect(screen.getByRole('radio', { name: '100 m' })).toBeChecked();

  await pressControl('radio', '200 m');
  await pressButton('Back');
  await openNearbyAt(services, buildStore({ distanceM: 180 }));

  expect(getHeading('Corner Market')).toBeOnTheScreen();
});

describe('the AI switch', () => {
  test('is absent on a device without a model', async () => {
    await renderApp();

    await openSettings();

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('turns the model off on a device that has one', async () => {
    const { categorizer } = await renderApp();
    categorizer.isSupported = true;
    await openSettings();
    expect(screen.getByRole('switch', { name: AI_SWITCH_LABEL })).toBeChecked();

    await pressControl('switch', AI_SWITCH_LABEL);
    await pressButton('Back');
    await submitLine('zorbplex');

    expect(getListGroups()).toEqual({ Other: ['Zorbplex'] });
  });
});

describe('language', () => {
  test('a choice applies at once and survives a restart', async () => {
    const services = await renderApp();
    await openSettings(/^Language/);

    await pressControl('radio', 'Deutsch');
    expect(getHeading('Sprache')).toBeOnTheScreen();

    await restartApp(services);
    expect(getButton('Einstellungen')).toBeOnTheScreen();
  });

  test('by default it follows a change of the device language', async () => {
    const services = await renderApp();

    services.system.deviceLanguage = 'de';
    await returnToForeground(services);

    expect(getButton(de.settings.title)).toBeOnTheScreen();
    expect(screen.queryByText('Your list is empty —')).toBeNull();
  });

  test('items are parsed and categorized in the active language', async () => {
    const services = createFakeServices();
    services.system.deviceLanguage = 'es';
    await renderApp([], services);
    await typeText(es.list.fieldLabel, 'leche y tornillos');

    await pressButton(es.list.add);

    expect(readStoredItems(services.storage)).toMatchObject([
      { name: 'Leche', categories: ['grocery'] },
      { name: 'Tornillos', categories: ['hardware'] },
    ]);
  });
});

test('Privacy says what is stored where and credits OpenStreetMap', async () => {
  await renderApp();

  await openSettings(/^Privacy/);

  expect(getHeading('On the sync server')).toBeOnTheScreen();
  expect(getHeading('Your location')).toBeOnTheScreen();
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});

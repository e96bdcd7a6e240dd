import { screen } from '@testing-library/react-native';
import { buildItems, readStoredItems, storeRecords } from './support/factories';
import { createFakeServices } from './support/fakeServices';
import { advanceTime, renderApp, restartApp } from './support/renderApp';
import {
  getAnnouncements,
  getHeading,
  getListGroups,
} from './support/screenQueries';
import {
  checkItem,
  openSettings,
  pressButton,
  submitLine,
} from './support/userActions';

const WRITE_ERROR_NOTICE = 'Your latest changes aren’t saved yet';
const WRITE_RETRY_DELAY_MS = 3000;

test('the list survives a restart', async () => {
  const services = await renderApp();
  await submitLine('milk, eggs, stamps');
  await checkItem('Eggs');

  await restartApp(services);

  expect(getListGroups()).toEqual({
    Grocery: ['Milk'],
    'Post office': ['Stamps'],
    Purchased: ['Eggs'],
  });
});

test('a crashed screen offers a retry, which shows the intact list', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { categorizer } = await renderApp(buildItems('Milk'));
  categorizer.isAvailable = () => {
    throw new Error('Simulated render failure');
  };

  await openSettings();
  logError.mockRestore();
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');
  expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
});

describe('storage that cannot be read', () => {
  const renderUnreadableApp = async () => {
    const services = createFakeServices();
    storeRecords(services.storage, buildItems('Milk'));
    const initialValues = new Map(services.storage.values);
    services.storage.failsReads = true;
    return { ...(await renderApp([], services)), initialValues };
  };

  test('shows an error and is not overwritten', async () => {
    const { storage, initialValues } = await renderUnreadableApp();

    await pressButton('Try again');

    expect(getHeading('Couldn’t open your list')).toBeOnTheScreen();
    expect(storage.values).toEqual(initialValues);
  });

  test('opens on a retry once it is readable', async () => {
    const { storage } = await renderUnreadableApp();
    storage.failsReads = false;

    await pressButton('Try again');

    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });
});

test('an invalid stored value is reported, stays on disk and affects no other item', async () => {
  const services = createFakeServices();
  services.storage.values.set('record:item:truncated', '{"record":');

  await renderApp(buildItems('Milk'), services);

  expect(screen.getByText('1 saved item couldn’t be read')).toBeOnTheScreen();
  expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  expect(services.storage.values.get('record:item:truncated')).toBe(
    '{"record":',
  );
});

describe('a failed write', () => {
  test('is shown until a retry stores the change', async () => {
    const { storage } = await renderApp();
    storage.failsWrites = true;

    await submitLine('milk');
    expect(screen.getByText(WRITE_ERROR_NOTICE)).toBeOnTheScreen();

    storage.failsWrites = false;
    await advanceTime(WRITE_RETRY_DELAY_MS);
    expect(screen.queryByText(WRITE_ERROR_NOTICE)).toBeNull();
    expect(readStoredItems(storage)).toMatchObject([{ name: 'Milk' }]);
  });

  // The preset's platform is iOS, which has no live regions.
  test('is announced', async () => {
    const { storage } = await renderApp();
    storage.failsWrites = true;

    await submitLine('milk');

    expect(getAnnouncements()).toContain(WRITE_ERROR_NOTICE);
  });
});

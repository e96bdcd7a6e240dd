import { screen } from '@testing-library/react-native';
import {
  createPairingLink,
  parsePairingCode,
} from '../../../src/services/sync/pairingCode';
import { buildItems } from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';
import { createSyncNetwork } from '../../support/fakeSyncNetwork';
import {
  renderApp,
  returnToForeground,
  runExternalEvent,
} from '../../support/renderApp';
import {
  getHeading,
  getListGroups,
  queryHeading,
} from '../../support/screenQueries';
import {
  openSettings,
  pressButton,
  pressControl,
  typeText,
} from '../../support/userActions';

const CONFIRMATION_TITLE = 'Link to that list?';

/** Launches the app with milk on its list, beside another account's list with stamps. */
const renderBesideOtherList = async () => {
  const { server, account, startDevice } = createSyncNetwork();
  const otherDevice = await startDevice();
  otherDevice.addItems('stamps');
  const services = await renderApp(buildItems('Milk'), {
    ...createFakeServices(),
    syncClient: server.createClient(),
  });
  const getKey = () => services.syncKeyStore.account.key!;
  const otherCode = account.key!;
  return { services, otherDevice, otherCode, ownCode: getKey(), getKey };
};

const getDisplayedCode = () =>
  parsePairingCode(screen.getByText(/^(\w{4}\W+){7}\w{4}$/).props.children);

const submitCode = async (code: string) => {
  await openSettings(/^Link a device/);
  await pressControl('radio', 'Enter code');
  await typeText('Code', code);
  await pressButton('Link this device');
};

describe('showing the code', () => {
  test('the code appears as text and as a QR code', async () => {
    const { ownCode } = await renderBesideOtherList();

    await openSettings(/^Link a device/);

    expect(getDisplayedCode()).toBe(ownCode);
    expect(screen.getByLabelText('QR code for linking')).toBeOnTheScreen();
  });

  test('a signed-out device can create a code', async () => {
    const services = createFakeServices();
    services.syncKeyStore.isSignedOut = true;
    await renderApp([], services);
    await pressButton('Link a device');

    await pressButton('Create a code');

    expect(getDisplayedCode()).toBe(services.syncKeyStore.localKeychain.key);
  });

  test('unlinking asks first, then shows a new code', async () => {
    const { ownCode, getKey } = await renderBesideOtherList();
    await openSettings(/^Link a device/);

    await pressButton('Unlink other devices');
    expect(getKey()).toBe(ownCode);

    await pressButton('Unlink');
    expect(getKey()).not.toBe(ownCode);
    expect(getDisplayedCode()).toBe(getKey());
  });
});

describe('entering a code', () => {
  test('a confirmed code in lowercase with spaces merges both lists', async () => {
    const { otherCode } = await renderBesideOtherList();
    await submitCode(otherCode.toLowerCase().replaceAll('-', ' '));

    await pressButton('Link and merge');
    expect(getHeading('Linked')).toBeOnTheScreen();

    await pressButton('Done');
    expect(getListGroups()).toEqual({
      Grocery: ['Milk'],
      'Post office': ['Stamps'],
    });
  });

  test('a mistyped code shows an error and changes nothing', async () => {
    const { otherCode, ownCode, getKey } = await renderBesideOtherList();
    const mistypedCode =
      (otherCode[0] === 'A' ? 'B' : 'A') + otherCode.slice(1);

    await submitCode(mistypedCode);

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t right/);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue(mistypedCode);
    expect(getKey()).toBe(ownCode);
  });

  test('the code of this device is refused', async () => {
    const { ownCode } = await renderBesideOtherList();

    await submitCode(ownCode);

    expect(screen.getByRole('alert')).toHaveTextContent(/already uses/);
  });

  test('a keychain failure is reported and keeps the current key', async () => {
    const { services, otherCode, ownCode, getKey } =
      await renderBesideOtherList();
    await submitCode(otherCode);
    services.syncKeyStore.isFailing = true;

    await pressButton('Link and merge');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(getKey()).toBe(ownCode);
  });
});

describe('opening a pairing link', () => {
  test('asks first, and Cancel shares nothing', async () => {
    const { services, otherDevice, otherCode, ownCode, getKey } =
      await renderBesideOtherList();

    await runExternalEvent(() =>
      services.system.openLink(createPairingLink(otherCode)),
    );
    expect(getHeading(CONFIRMATION_TITLE)).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(getKey()).toBe(ownCode);
    expect(otherDevice.getNames()).toEqual(['Stamps']);
  });

  test('with an invalid code shows an error and no confirmation', async () => {
    const { system } = await renderApp();

    await runExternalEvent(() => system.openLink(createPairingLink('1234')));

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t right/);
    expect(queryHeading(CONFIRMATION_TITLE)).toBeNull();
  });
});

describe('a changed cloud account', () => {
  const openAccountChoice = async () => {
    const { services, otherCode } = await renderBesideOtherList();
    services.syncKeyStore.account.key = otherCode;
    await returnToForeground(services);
    await pressButton('Choose');
  };

  test('merging keeps the items of both lists', async () => {
    await openAccountChoice();

    await pressButton('Merge my items');

    expect(getListGroups()).toEqual({
      Grocery: ['Milk'],
      'Post office': ['Stamps'],
    });
  });

  test('replacing asks first, then keeps only the items of the account', async () => {
    await openAccountChoice();

    await pressButton('Replace my items');
    await pressButton('Replace');

    expect(getListGroups()).toEqual({ 'Post office': ['Stamps'] });
  });
});

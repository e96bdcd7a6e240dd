import { screen } from '@testing-library/react-native';
import {
  buildItem,
  buildItems,
  buildPurchasedItem,
  buildTimestamp,
} from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';
import {
  renderApp,
  renderSyncedApp,
  restartApp,
  runExternalEvent,
} from '../../support/renderApp';
import { getListGroups } from '../../support/screenQueries';
import { pressButton, submitLine } from '../../support/userActions';

const LOCAL_ONLY_NOTICE = 'Your list is on this device only';

const renderSignedOutApp = () => {
  const services = createFakeServices();
  services.syncKeyStore.isSignedOut = true;
  return renderApp([], services);
};

describe('sharing', () => {
  test('shares one open item per line, with its quantity', async () => {
    const { system } = await renderApp([
      buildItem({ name: 'Tape', categories: ['grocery', 'hardware'] }),
      buildItem({ name: 'Eggs', quantity: '6', createdAt: buildTimestamp(1) }),
      buildPurchasedItem({ name: 'Milk' }),
    ]);

    await pressButton('Share list');

    expect(system.sharedTexts).toEqual(['Tape\n6 Eggs']);
  });

  test('an empty list shows a message and no share sheet', async () => {
    const { system } = await renderApp();

    await pressButton('Share list');

    expect(screen.getByText('Add something to share first')).toBeOnTheScreen();
    expect(system.sharedTexts).toEqual([]);
  });

  test('a failure of the share sheet is reported', async () => {
    const { system } = await renderApp(buildItems('Milk'));
    system.shareText = () => Promise.reject(new Error('Simulated failure'));

    await pressButton('Share list');

    expect(screen.getByText(/^Sharing didn’t work/)).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  test('waiting changes are counted until the network returns', async () => {
    const { networkMonitor } = await renderApp();
    await runExternalEvent(() => networkMonitor.setOnline(false));
    await submitLine('milk, eggs');
    expect(screen.getByText('2 to get · 2 changes waiting')).toBeOnTheScreen();

    await runExternalEvent(() => networkMonitor.setOnline(true));

    expect(screen.getByText('2 to get · Synced')).toBeOnTheScreen();
  });

  test('an item from another device appears on the List', async () => {
    const { otherDevice } = await renderSyncedApp();

    await runExternalEvent(() => otherDevice.addItems('milk'));

    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });

  test('a signed-out device works locally and shows a notice', async () => {
    await renderSignedOutApp();

    await submitLine('milk');

    expect(screen.getByText(LOCAL_ONLY_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('1 to get · Sync is off')).toBeOnTheScreen();
  });

  test('a dismissed local-only notice stays hidden after a restart', async () => {
    const services = await renderSignedOutApp();
    await pressButton('Dismiss');

    await restartApp(services);

    expect(screen.getByText(/Sync is off/)).toBeOnTheScreen();
    expect(screen.queryByText(LOCAL_ONLY_NOTICE)).toBeNull();
  });
});

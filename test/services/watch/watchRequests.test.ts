import { PULL_TIMEOUT_MS } from '../../../src/services/watch/watchHandler.service';
import { buildItem } from '../../support/factories';
import {
  advanceTime,
  buildCheck,
  DETECT,
  POSITION,
  REFRESH,
  startPhone,
  startSyncedDevices,
} from './watchSetup';

describe('detection', () => {
  test('returns the stores nearest first, in whole metres', async () => {
    const phone = await startPhone();
    phone.services.placeFinder.stores = [
      { name: 'Bolts', category: 'hardware', distanceM: 80.2 },
      { name: 'Corner Pharmacy', category: 'pharmacy', distanceM: 39.6 },
    ];

    expect(await phone.sendMessage(DETECT)).toMatchObject({
      outcome: 'found',
      isRough: false,
      stores: [
        { name: 'Corner Pharmacy', category: 'pharmacy', distanceM: 40 },
        { name: 'Bolts', category: 'hardware', distanceM: 80 },
      ],
    });
  });

  test("looks around the watch's position with the user's radius", async () => {
    const phone = await startPhone();
    const lookup = jest.spyOn(phone.services.placeFinder, 'findNearbyStores');
    phone.settings.getState().updateSettings({ radiusM: 200 });

    await phone.sendMessage({ ...DETECT, lat: -34.9, lon: -56.16 });

    expect(lookup).toHaveBeenCalledWith(-34.9, -56.16, 200, expect.anything());
  });

  test('reports a rough position with no store around it', async () => {
    const phone = await startPhone();

    expect(
      await phone.sendMessage({ ...DETECT, accuracyM: 400 }),
    ).toMatchObject({ outcome: 'noStore', stores: [], isRough: true });
  });

  test('still returns the list when the phone is offline', async () => {
    const phone = await startPhone();
    await phone.addItems('milk');
    phone.services.networkMonitor.setOnline(false);

    expect(await phone.sendMessage(DETECT)).toMatchObject({
      outcome: 'lookupFailed',
      snapshot: { items: [{ name: 'Milk' }] },
    });
  });

  test('never stores the position', async () => {
    const phone = await startPhone();

    await phone.sendMessage(DETECT);

    const storedText = [...phone.services.storage.values.values()].join();
    expect(storedText).not.toContain(String(POSITION.lat));
    expect(storedText).not.toContain(String(POSITION.lon));
  });

  test('a slow lookup does not delay a check', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');
    phone.services.placeFinder.delayMs = 9000;
    phone.channel.sendMessage(JSON.stringify(DETECT));
    await advanceTime(100);

    expect(await phone.sendMessage(buildCheck(milk))).toMatchObject({
      kind: 'ok',
    });
  });

  test('the largest reply fits a live message on watchOS', async () => {
    const phone = await startPhone();
    const items = Array.from({ length: 500 }, (_value, index) =>
      buildItem({ name: `Ü ${index}` }),
    );
    phone.records.getState().saveRecords(items, { isPending: false });
    phone.services.placeFinder.stores = Array(20).fill({
      name: '🏤'.repeat(200),
      category: 'post_office',
      distanceM: 100,
    });

    const reply = phone.channel.sendMessage(JSON.stringify(DETECT));
    await advanceTime(1000);

    expect(await reply).toMatch(/^[ -~]{50000,65000}$/);
  });
});

test('a message of another version is answered with unsupportedVersion', async () => {
  const phone = await startPhone();

  expect(await phone.sendMessage({ ...REFRESH, version: 2 })).toMatchObject({
    reason: 'unsupportedVersion',
  });
});

describe('with the phone in the background', () => {
  const startInBackground = async () => {
    const devices = await startSyncedDevices();
    devices.phone.services.lifecycle.setInForeground(false);
    await advanceTime(1000);
    return devices;
  };

  test.each([REFRESH, DETECT])(
    'the reply to $kind has an item that was added elsewhere',
    async request => {
      const { phone, tablet } = await startInBackground();
      await tablet.addItems('ibuprofen');
      expect(phone.findItems('Ibuprofen')).toEqual([]);

      expect(await phone.sendMessage(request)).toMatchObject({
        snapshot: { items: [{ name: 'Ibuprofen' }] },
      });
    },
  );

  test('a request waits at most 2 s for the sync server', async () => {
    const { phone } = await startInBackground();
    phone.services.syncClient.failure = 'timeout';
    const onReply = jest.fn();

    phone.channel.sendMessage(JSON.stringify(REFRESH)).then(onReply);
    await advanceTime(PULL_TIMEOUT_MS);

    expect(onReply).toHaveBeenCalledWith(expect.stringContaining('"ok"'));
  });

  test('a pull that ends after the reply is published before the task ends', async () => {
    const { phone, tablet } = await startInBackground();
    await tablet.addItems('ibuprofen');
    phone.services.syncClient.replyDelayMs = 3000;
    phone.channel.sendMessage(JSON.stringify(REFRESH));

    const finalSnapshot = phone.watch
      .processDeliveries()
      .then(phone.getSnapshot);
    await advanceTime(10_000);

    expect((await finalSnapshot).items).toMatchObject([{ name: 'Ibuprofen' }]);
  });

  test('a check is pushed before the task ends', async () => {
    const { phone, tablet } = await startInBackground();
    const [milk] = await tablet.addItems('milk');
    phone.services.syncClient.replyDelayMs = 500;
    phone.channel.enqueueCommand(JSON.stringify(buildCheck(milk)));

    const finalState = phone.watch
      .processDeliveries()
      .then(phone.sync.getState);
    await advanceTime(10_000);

    expect((await finalState).pendingChanges).toBe(0);
    expect(tablet.getItem('Milk').status).toBe('purchased');
  });

  test('the task ends although the sync server refuses the push', async () => {
    const { phone } = await startInBackground();
    const [milk] = await phone.addItems('milk');
    phone.services.syncClient.failure = 500;

    await phone.enqueueCommands(buildCheck(milk));

    expect(phone.channel.inbox.size).toBe(0);
    expect(phone.sync.getState().pendingChanges).toBe(1);
  });
});

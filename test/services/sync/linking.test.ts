import {
  advanceTime,
  installFakeTimers,
  returnToForeground,
  startSeparateLists,
  startSyncedDevices,
} from '../../support/fakeSyncNetwork';

installFakeTimers();

test('two non-empty lists that are linked both end with the union', async () => {
  const { owner, stranger, keys } = await startSeparateLists();

  await stranger.getSyncState().joinList(keys.pairingCode.toLowerCase());
  await advanceTime();

  expect(owner.getNames()).toEqual(['Beer', 'Milk']);
  expect(stranger.getNames()).toEqual(['Beer', 'Milk']);
  expect(stranger.syncKeyStore.account.key).toBe(keys.pairingCode);
});

test('a mistyped code is refused and changes nothing', async () => {
  const { stranger, keys } = await startSeparateLists();
  const stateBefore = stranger.getSyncState();
  const storageBefore = new Map(stranger.storage.values);
  const firstSymbol = keys.pairingCode.startsWith('A') ? 'B' : 'A';

  await expect(
    stateBefore.joinList(firstSymbol + keys.pairingCode.slice(1)),
  ).rejects.toThrow('checksum');
  await advanceTime();

  expect(stranger.getSyncState()).toEqual(stateBefore);
  expect(stranger.storage.values).toEqual(storageBefore);
  expect(stranger.syncKeyStore.account.key).toBe(stateBefore.pairingCode);
});

test('a device keeps its list if the joined key cannot be stored', async () => {
  const { stranger, keys } = await startSeparateLists();
  const stateBefore = stranger.getSyncState();
  stranger.syncKeyStore.isFailing = true;

  await expect(stateBefore.joinList(keys.pairingCode)).rejects.toThrow();

  expect(stranger.getSyncState()).toEqual(stateBefore);
});

test('a signed-out device syncs after joining by code', async () => {
  const { stranger, keys } = await startSeparateLists();
  stranger.syncKeyStore.isSignedOut = true;
  await returnToForeground(stranger);

  await stranger.getSyncState().joinList(keys.pairingCode);
  await advanceTime();

  expect(stranger.getNames()).toEqual(['Beer', 'Milk']);
});

test('a slow reply for the old key is not applied after joining', async () => {
  const { owner, stranger, keys, startDevice } = await startSeparateLists();
  const strangersTablet = await startDevice({
    ...stranger.syncKeyStore.account,
  });
  stranger.syncClient.replyDelayMs = 3000;
  strangersTablet.addItems('wine');
  await advanceTime();
  stranger.syncClient.replyDelayMs = 0;

  await stranger.getSyncState().joinList(keys.pairingCode);
  await advanceTime(5000);

  expect(stranger.getNames()).toEqual(['Beer', 'Milk']);
  expect(owner.getNames()).toEqual(['Beer', 'Milk']);
});

test('after unlinking, a device linked by code neither receives nor sends changes', async () => {
  const { owner, stranger, keys } = await startSeparateLists();
  await stranger.getSyncState().joinList(keys.pairingCode);
  await advanceTime();

  await owner.getSyncState().unlinkOtherDevices();
  owner.addItems('eggs');
  stranger.addItems('wine');
  await advanceTime();

  expect(owner.getNames()).toEqual(['Beer', 'Eggs', 'Milk']);
  expect(stranger.getNames()).toEqual(['Beer', 'Milk', 'Wine']);
  expect(owner.getSyncState()).toMatchObject({
    status: 'synced',
    hasOtherDevices: false,
  });
});

test('after unlinking, a device on the same account rejoins by merging', async () => {
  const { deviceA, deviceB } = await startSyncedDevices('milk');
  await deviceA.getSyncState().unlinkOtherDevices();
  deviceB.addItems('eggs');
  await returnToForeground(deviceB);

  await deviceB.getSyncState().resolveAccountChange('merge');
  await advanceTime();

  expect(deviceA.getNames()).toEqual(['Eggs', 'Milk']);
});

test("unlinking never overwrites someone else's key", async () => {
  const { owner, stranger } = await startSeparateLists();
  const { account } = stranger.syncKeyStore;
  owner.syncKeyStore.account = account;
  await returnToForeground(owner);

  await expect(owner.getSyncState().unlinkOtherDevices()).rejects.toThrow(
    'accountChanged',
  );

  expect(account.key).toBe(stranger.getSyncState().pairingCode);
});

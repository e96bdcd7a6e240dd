import { createFakeWatch, getWatchRows } from '../../../dev/fakes/fakeWatch';
import { createFakeWatchChannel } from '../../../dev/fakes/fakeWatchChannel';
import type { StoreCategory } from '../../../src/domain/category';
import type { WatchCommand } from '../../../src/services/watch/watchProtocol';
import overlayFixture from '../../../fixtures/watch/overlay-cases.json';
import { advanceTime, POSITION, startPhone } from './watchSetup';

const startWatch = async () => {
  const phone = await startPhone();
  await phone.addItems('milk, ibuprofen');
  phone.services.placeFinder.stores = [
    { name: 'Corner Pharmacy', category: 'pharmacy', distanceM: 40 },
    { name: 'Market', category: 'grocery', distanceM: 70 },
  ];
  const watch = createFakeWatch(phone.channel, phone.services.clock);
  const getRow = (name: string, category: StoreCategory) =>
    getWatchRows(watch.getState(), category).filter(
      row => row.name === name,
    )[0];
  return { phone, watch, actions: watch.getState(), getRow };
};

test.each(overlayFixture.cases)('overlay: $name', async overlayCase => {
  const channel = createFakeWatchChannel();
  const watch = createFakeWatch(channel, { getTime: Date.now });
  watch.setState({ queue: overlayCase.queue as WatchCommand[] });

  await channel.publishSnapshot(JSON.stringify(overlayFixture.snapshot));

  const state = watch.getState();
  expect(
    getWatchRows(state, overlayCase.category as StoreCategory),
  ).toMatchObject(overlayCase.expectedRows);
  expect(state.queue.map(({ id }) => id)).toEqual(overlayCase.expectedQueueIds);
});

test('detection opens the list of the nearest store', async () => {
  const { watch, actions } = await startWatch();

  actions.detectStores(POSITION);
  await advanceTime(100);

  expect(watch.getState().screen).toMatchObject({
    name: 'list',
    store: { name: 'Corner Pharmacy' },
  });
});

test('a late detection does not replace a picked category', async () => {
  const { phone, watch, actions } = await startWatch();
  phone.services.placeFinder.delayMs = 3000;
  actions.detectStores(POSITION);

  actions.chooseCategory('bank');
  await advanceTime(5000);

  expect(watch.getState().screen).toMatchObject({ category: 'bank' });
});

test('detection with the phone out of reach opens the picker', async () => {
  const { watch, actions } = await startWatch();
  await actions.setPhoneReachable(false);

  await actions.detectStores(POSITION);

  expect(watch.getState().screen).toEqual({
    name: 'picker',
    reason: 'phoneUnreachable',
  });
});

test('a check made out of reach shows at once and reaches the phone later', async () => {
  const { phone, watch, actions, getRow } = await startWatch();
  await actions.setPhoneReachable(false);

  await actions.setItemChecked(getRow('Milk', 'grocery'), true);
  expect(getRow('Milk', 'grocery').isChecked).toBe(true);
  expect(phone.getItem('Milk').status).toBe('open');

  actions.setPhoneReachable(true);
  await advanceTime(1000);
  expect(phone.getItem('Milk').status).toBe('purchased');
  expect(watch.getState().queue).toEqual([]);
});

test('dictation adds a row and reports its counts', async () => {
  const { watch, actions, getRow } = await startWatch();

  actions.dictateText('eggs and milk');
  await advanceTime(100);

  expect(getRow('Eggs', 'grocery').isChecked).toBe(false);
  expect(watch.getState().lastAddition).toMatchObject({
    addedCount: 1,
    duplicateCount: 1,
  });
});

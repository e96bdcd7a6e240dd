import type { Item } from '../../../src/domain/records';
import { PUBLISH_DELAY_MS } from '../../../src/services/watch/snapshotPublisher.service';
import { MAX_SNAPSHOT_BYTES } from '../../../src/services/watch/watchProtocol';
import { buildItem } from '../../support/factories';
import { advanceTime, REFRESH, startPhone, type Phone } from './watchSetup';

const startPhoneWith = async (items: Item[]) => {
  const phone = await startPhone();
  phone.records.getState().saveRecords(items, { isPending: false });
  await advanceTime(PUBLISH_DELAY_MS);
  return phone;
};

const buildGroceries = (count: number) =>
  Array.from({ length: count }, (_value, index) =>
    buildItem({ name: `Käse 🧀 ${index}` }),
  );

const getNames = (phone: Phone) =>
  phone.getSnapshot().items.map(item => item.name);

describe('content', () => {
  test('leaves out deleted items and items that no store sells', async () => {
    const phone = await startPhoneWith([
      buildItem({ name: 'Milk' }),
      buildItem({ name: 'Eggs', status: 'deleted' }),
      buildItem({ name: 'Socks', categories: ['other'] }),
    ]);

    expect(getNames(phone)).toEqual(['Milk']);
  });

  test('a checked item keeps its row', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk, eggs');

    phone.list.checkItem(milk.id);
    await advanceTime(PUBLISH_DELAY_MS);

    expect(phone.getSnapshot().items).toMatchObject([
      { name: 'Milk', isChecked: true },
      { name: 'Eggs', isChecked: false },
    ]);
  });

  test('leaves out an item that was checked over an hour ago', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk, eggs');
    phone.list.checkItem(milk.id);
    phone.services.clock.offsetMs = 61 * 60_000;

    await phone.sendMessage(REFRESH);

    expect(getNames(phone)).toEqual(['Eggs']);
  });

  test("follows the app's language", async () => {
    const phone = await startPhone();

    phone.settings.getState().updateSettings({ language: 'fr' });
    await advanceTime(PUBLISH_DELAY_MS);

    expect(phone.getSnapshot().language).toBe('fr');
  });

  test('keeps an emoji and drops an unpaired surrogate', async () => {
    const phone = await startPhoneWith([buildItem({ name: 'Tea 🍵\uD83C' })]);

    expect(getNames(phone)).toEqual(['Tea 🍵']);
  });
});

describe('with 2,000 items', () => {
  test('fills the size limit without exceeding it', async () => {
    const phone = await startPhoneWith(buildGroceries(2000));

    const byteCount = Buffer.byteLength(phone.channel.snapshotJson ?? '');
    expect(byteCount).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTES);
    expect(byteCount).toBeGreaterThan(MAX_SNAPSHOT_BYTES - 500);
  });

  test('truncates only the long category', async () => {
    const phone = await startPhoneWith([
      ...buildGroceries(2000),
      buildItem({ name: 'Ibuprofen', categories: ['pharmacy'] }),
    ]);

    expect(getNames(phone)).toContain('Ibuprofen');
    expect(phone.getSnapshot().truncatedCategories).toEqual(['grocery']);
  });
});

describe('publishing', () => {
  test('a burst of changes gives one snapshot, after the frame of the tap', async () => {
    const phone = await startPhone();
    const onSnapshot = jest.fn();
    phone.channel.subscribeToSnapshots(onSnapshot);

    phone.list.addItems('milk');
    phone.list.addItems('eggs');
    await advanceTime(100);
    expect(onSnapshot).not.toHaveBeenCalled();
    await advanceTime(5000);
    expect(onSnapshot).toHaveBeenCalledTimes(1);
  });

  test('a change that the watch does not show publishes nothing', async () => {
    const phone = await startPhone();
    const { revision } = phone.getSnapshot();

    phone.settings.getState().updateSettings({ radiusM: 50 });
    await advanceTime(PUBLISH_DELAY_MS);

    expect(phone.getSnapshot().revision).toBe(revision);
  });

  test('a scheduled snapshot leaves when the app enters the background', async () => {
    const phone = await startPhone();
    phone.list.addItems('milk');

    phone.services.lifecycle.setInForeground(false);

    expect(getNames(phone)).toEqual(['Milk']);
  });

  test('the revision grows although the clock goes back', async () => {
    const phone = await startPhone();
    const { revision } = phone.getSnapshot();
    phone.services.clock.offsetMs = -60_000;

    await phone.addItems('milk');

    expect(phone.getSnapshot().revision).toBeGreaterThan(revision);
  });

  test('a snapshot that the transport refused is sent at the next request', async () => {
    const phone = await startPhone();
    jest
      .spyOn(phone.channel, 'publishSnapshot')
      .mockRejectedValueOnce(new Error('Simulated transport failure'));
    await phone.addItems('milk');

    await phone.sendMessage(REFRESH);

    expect(getNames(phone)).toEqual(['Milk']);
  });
});

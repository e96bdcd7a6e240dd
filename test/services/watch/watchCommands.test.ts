import { createFakeServices } from '../../support/fakeServices';
import { buildItem } from '../../support/factories';
import {
  advanceTime,
  buildAddition,
  buildCheck,
  REFRESH,
  restartPhone,
  startPhone,
  startSyncedDevices,
} from './watchSetup';

const MINUTE_MS = 60_000;

describe('check', () => {
  test('marks the item as purchased at the time of the tap', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');
    const check = buildCheck(milk);
    await advanceTime(MINUTE_MS);

    await phone.enqueueCommands(check);

    expect(phone.getItem('Milk')).toMatchObject({
      status: 'purchased',
      purchasedAt: new Date(check.issuedAt).toISOString(),
    });
  });

  test('an uncheck reopens the item', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');
    phone.list.checkItem(milk.id);

    await phone.sendMessage(buildCheck(phone.getItem('Milk'), false));

    expect(phone.getItem('Milk').status).toBe('open');
  });

  test('the reply acknowledges the command and shows its result', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');
    const check = buildCheck(milk);

    expect(await phone.sendMessage(check)).toMatchObject({
      kind: 'ok',
      snapshot: {
        items: [{ name: 'Milk', isChecked: true }],
        acknowledgedCommandIds: [check.id],
      },
    });
  });

  test('a check of an unknown item is acknowledged', async () => {
    const phone = await startPhone();
    const check = buildCheck(buildItem());

    await phone.enqueueCommands(check);

    expect(phone.getSnapshot().acknowledgedCommandIds).toEqual([check.id]);
  });

  test('a watch clock that runs ahead does not date the purchase in the future', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');

    await phone.sendMessage({
      ...buildCheck(milk),
      issuedAt: Date.now() + 60 * MINUTE_MS,
    });

    expect(
      Date.parse(phone.getItem('Milk').purchasedAt ?? ''),
    ).toBeLessThanOrEqual(Date.now());
  });
});

describe('dictation', () => {
  test('is parsed and categorized like typed text', async () => {
    const phone = await startPhone();

    await phone.sendMessage(buildAddition('2 l milk and stamps'));

    expect(phone.getSnapshot().items).toMatchObject([
      { name: 'Milk', quantity: '2 l' },
      { name: 'Stamps', categories: expect.arrayContaining(['post_office']) },
    ]);
  });

  test('the reply counts added, duplicate and rejected parts', async () => {
    const phone = await startPhone();
    await phone.addItems('milk');

    const reply = await phone.sendMessage(
      buildAddition(`eggs, bread, milk, ${'x'.repeat(81)}`),
    );

    expect(reply).toMatchObject({
      kind: 'addition',
      addedCount: 2,
      duplicateCount: 1,
      rejectedCount: 1,
    });
  });
});

describe('a command that is delivered twice', () => {
  test('acts once', async () => {
    const phone = await startPhone();
    const addition = buildAddition('milk');
    await phone.sendMessage(addition);
    phone.list.deleteItems([phone.getItem('Milk').id]);

    await phone.enqueueCommands(addition);

    expect(phone.findItems('Milk')).toMatchObject([{ status: 'deleted' }]);
  });

  test('acts once across a restart', async () => {
    const phone = await startPhone();
    const addition = buildAddition('milk');
    await phone.sendMessage(addition);
    phone.list.deleteItems([phone.getItem('Milk').id]);
    await phone.persistence.flushWrites();
    const restartedPhone = await restartPhone(phone);

    await restartedPhone.enqueueCommands(addition);

    expect(restartedPhone.findItems('Milk')).toMatchObject([
      { status: 'deleted' },
    ]);
  });

  test('gets the counts of its first delivery', async () => {
    const phone = await startPhone();
    const addition = buildAddition('milk, eggs');
    await phone.enqueueCommands(addition);

    expect(await phone.sendMessage(addition)).toMatchObject({
      addedCount: 2,
      duplicateCount: 0,
    });
  });
});

describe('a late command', () => {
  test('does not check an item that the phone has reopened since', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');
    const check = buildCheck(milk);
    await advanceTime(MINUTE_MS);
    phone.list.checkItem(milk.id);
    phone.list.reopenItem(milk.id);

    await phone.enqueueCommands(check);

    expect(phone.getItem('Milk').status).toBe('open');
  });

  test('does not restore an item that the phone has deleted since', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');
    phone.list.checkItem(milk.id);
    const uncheck = buildCheck(phone.getItem('Milk'), false);
    await advanceTime(MINUTE_MS);
    phone.list.deleteItems([milk.id]);

    await phone.enqueueCommands(uncheck);

    expect(phone.getItem('Milk').status).toBe('deleted');
  });

  test('adds only the dictated items that the phone has not bought since', async () => {
    const phone = await startPhone();
    const addition = buildAddition('milk, eggs');
    await advanceTime(MINUTE_MS);
    const [milk] = await phone.addItems('milk');
    phone.list.checkItem(milk.id);

    await phone.enqueueCommands(addition);

    expect(phone.getItem('Milk').status).toBe('purchased');
    expect(phone.getItem('Eggs').status).toBe('open');
  });

  test('a queued check and the uncheck right after it both apply', async () => {
    const phone = await startPhone();
    phone.list.addItems('milk');
    const milk = phone.getItem('Milk');
    const check = buildCheck(milk);
    await advanceTime(200);
    const uncheck = buildCheck(milk, false);
    await advanceTime(MINUTE_MS);

    await phone.enqueueCommands(check);
    expect(phone.getItem('Milk').status).toBe('purchased');
    await phone.enqueueCommands(uncheck);
    expect(phone.getItem('Milk').status).toBe('open');
  });

  test('a check does not undo the uncheck that overtook it', async () => {
    const phone = await startPhone();
    const [milk] = await phone.addItems('milk');
    const check = buildCheck(milk);
    await advanceTime(MINUTE_MS);
    await phone.sendMessage(buildCheck(milk, false));

    await phone.enqueueCommands(check);

    expect(phone.getItem('Milk').status).toBe('open');
  });
});

describe('with another device whose clock runs ahead', () => {
  test('a check applies to the item that this device added', async () => {
    const { phone, tablet } = await startSyncedDevices();
    tablet.services.clock.offsetMs = 10 * MINUTE_MS;
    const [milk] = await tablet.addItems('milk');

    await phone.sendMessage(buildCheck(milk));

    expect(phone.getItem('Milk').status).toBe('purchased');
  });

  test('live dictation reopens the item that this device bought', async () => {
    const { phone, tablet } = await startSyncedDevices();
    tablet.services.clock.offsetMs = 10 * MINUTE_MS;
    const [milk] = await tablet.addItems('milk');
    tablet.list.checkItem(milk.id);
    await advanceTime(5000);

    await phone.sendMessage(buildAddition('milk'));

    expect(phone.getItem('Milk').status).toBe('open');
  });
});

describe('the inbox', () => {
  test('commands from before the launch apply in the order of the taps', async () => {
    const services = createFakeServices();
    const firstAddition = buildAddition('2 apples');
    await advanceTime(1000);
    const secondAddition = buildAddition('5 apples');
    services.watchChannel.enqueueCommand(JSON.stringify(secondAddition));
    services.watchChannel.enqueueCommand(JSON.stringify(firstAddition));

    const phone = await startPhone(services);

    expect(phone.getItem('Apples').quantity).toBe('5');
  });

  test('drops a command once it is stored', async () => {
    const phone = await startPhone();

    await phone.enqueueCommands(buildAddition('milk'));

    expect(phone.channel.inbox.size).toBe(0);
  });

  test('drops an invalid command and still applies the next one', async () => {
    const phone = await startPhone();

    await phone.enqueueCommands({ kind: 'add' }, buildAddition('milk'));

    expect(phone.channel.inbox.size).toBe(0);
    expect(phone.getItem('Milk').status).toBe('open');
  });
});

describe('while storage fails', () => {
  test('a live command is answered with storageFailed', async () => {
    const phone = await startPhone();
    phone.services.storage.failsWrites = true;

    expect(await phone.sendMessage(buildAddition('milk'))).toMatchObject({
      kind: 'error',
      reason: 'storageFailed',
    });
  });

  test('a queued command stays in the inbox, unacknowledged', async () => {
    const phone = await startPhone();
    phone.services.storage.failsWrites = true;

    await phone.enqueueCommands(buildAddition('milk'));

    expect(phone.channel.inbox.size).toBe(1);
    expect(phone.getSnapshot().acknowledgedCommandIds).toEqual([]);
  });

  test('the command is acknowledged at the first delivery after recovery', async () => {
    const phone = await startPhone();
    const addition = buildAddition('milk');
    phone.services.storage.failsWrites = true;
    await phone.enqueueCommands(addition);
    phone.services.storage.failsWrites = false;

    await phone.sendMessage(REFRESH);

    expect(phone.getSnapshot().acknowledgedCommandIds).toEqual([addition.id]);
  });
});

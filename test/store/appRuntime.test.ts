import { millisecondsInHour } from 'date-fns/constants';
import {
  createRuntimeLoader,
  loadAppRuntime,
} from '../../src/store/appRuntime';
import {
  buildPurchasedItem,
  buildTimestamp,
  readStoredItems,
  storeRecords,
} from '../support/factories';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, installFakeTimers } from '../support/fakeSyncNetwork';

installFakeTimers();

describe('the sweep', () => {
  const startWithPurchase = async (ageHours: number) => {
    const services = createFakeServices();
    const purchasedAt = buildTimestamp(-ageHours * millisecondsInHour);
    storeRecords(services.storage, [buildPurchasedItem({ purchasedAt })]);
    const stopRuntime = (await loadAppRuntime(services)).start();
    await advanceTime();
    const getStatus = () => readStoredItems(services.storage)[0].status;
    return { ...services, stopRuntime, getStatus };
  };

  test('runs on start', async () => {
    const { getStatus } = await startWithPurchase(48);

    expect(getStatus()).toBe('deleted');
  });

  test('runs on foreground', async () => {
    const { clock, lifecycle, getStatus } = await startWithPurchase(47);
    lifecycle.setInForeground(false);
    clock.offsetMs = 2 * millisecondsInHour;

    lifecycle.setInForeground(true);
    await advanceTime();

    expect(getStatus()).toBe('deleted');
  });

  test('runs every hour', async () => {
    const { getStatus } = await startWithPurchase(46.5);

    await advanceTime(millisecondsInHour);
    expect(getStatus()).toBe('purchased');

    await advanceTime(millisecondsInHour);
    expect(getStatus()).toBe('deleted');
  });

  test('ends when the runtime stops', async () => {
    const { stopRuntime, getStatus } = await startWithPurchase(47);

    stopRuntime();
    await advanceTime(2 * millisecondsInHour);

    expect(getStatus()).toBe('purchased');
  });
});

describe('createRuntimeLoader', () => {
  test('gives concurrent callers the same runtime', async () => {
    const loadRuntime = createRuntimeLoader(createFakeServices());

    const runtimes = await Promise.all([loadRuntime(), loadRuntime()]);

    expect(runtimes[0]).toBe(runtimes[1]);
  });

  test('loads again after a failure', async () => {
    const services = createFakeServices();
    const loadRuntime = createRuntimeLoader(services);
    services.storage.failsReads = true;
    await expect(loadRuntime()).rejects.toThrow('Simulated storage failure');

    services.storage.failsReads = false;

    await expect(loadRuntime()).resolves.toMatchObject({ services });
  });
});

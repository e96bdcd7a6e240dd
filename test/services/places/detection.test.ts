import { waitForDelay } from '../../../dev/fakes/waitForDelay';
import { detectNearbyStores } from '../../../src/services/places/detection.service';
import { LocationError } from '../../../src/services/places/places.types';
import { buildStore } from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, installFakeTimers } from '../../support/fakeSyncNetwork';

installFakeTimers();

const createDetector = () => {
  const services = createFakeServices();
  const controller = new AbortController();
  services.placeFinder.stores = [buildStore()];
  return {
    ...services,
    controller,
    getPosition: jest.spyOn(services.locationProvider, 'getPosition'),
    detectStores: () => detectNearbyStores(services, 100, controller.signal),
  };
};

test('stores within the radius are sorted by distance', async () => {
  const { placeFinder, detectStores } = createDetector();
  placeFinder.stores = [80, 101, 9].map(distanceM => buildStore({ distanceM }));

  expect(await detectStores()).toMatchObject({
    outcome: 'found',
    stores: [{ distanceM: 9 }, { distanceM: 80 }],
  });
});

test.each([
  [150, false],
  [151, true],
])('an accuracy of %d m gives isRough=%s', async (accuracyM, isRough) => {
  const { locationProvider, detectStores } = createDetector();
  locationProvider.position.accuracyM = accuracyM;

  expect(await detectStores()).toMatchObject({ outcome: 'found', isRough });
});

test('a device that is offline is not asked for permission', async () => {
  const { networkMonitor, locationProvider, detectStores } = createDetector();
  networkMonitor.setOnline(false);

  expect(await detectStores()).toEqual({ outcome: 'offline' });
  expect(locationProvider.accessRequestCount).toBe(0);
});

test.each([
  ['denied', 'denied'],
  ['servicesOff', 'servicesOff'],
  ['unavailable', 'lookupFailed'],
] as const)(
  'a fix that fails with "%s" gives "%s"',
  async (reason, outcome) => {
    const { getPosition, detectStores } = createDetector();
    getPosition.mockRejectedValue(new LocationError(reason));

    expect(await detectStores()).toEqual({ outcome });
  },
);

test('a failed permission request resolves as a failure', async () => {
  const { locationProvider, detectStores } = createDetector();
  locationProvider.requestAccess = () => Promise.reject(new Error('Failure'));

  expect(await detectStores()).toEqual({ outcome: 'lookupFailed' });
});

test.each([
  [3999, 'found'],
  [4001, 'timeout'],
])('a 6 s fix and a %d ms lookup give "%s"', async (delayMs, outcome) => {
  const { locationProvider, placeFinder, getPosition, detectStores } =
    createDetector();
  getPosition.mockImplementation(() =>
    waitForDelay(6000).then(() => locationProvider.position),
  );
  placeFinder.delayMs = delayMs;

  const detection = detectStores();
  await advanceTime(10_000);

  expect(await detection).toMatchObject({ outcome });
});

test('the timeout aborts the fix', async () => {
  const { getPosition, detectStores } = createDetector();
  getPosition.mockReturnValue(new Promise(() => {}));

  detectStores();
  await advanceTime(10_000);

  expect(getPosition.mock.calls[0][0].aborted).toBe(true);
});

test('an abort during the permission prompt prevents the fix', async () => {
  const { controller, getPosition, detectStores } = createDetector();

  const detection = detectStores();
  controller.abort();
  await detection;

  expect(getPosition).not.toHaveBeenCalled();
});

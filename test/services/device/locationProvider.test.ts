import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {
  createLocationProvider,
  type LocationModules,
} from '../../../src/services/device/locationProvider.service';
import { REFINEMENT_TIMEOUT_MS } from '../../../src/services/device/takePositionFix';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

interface PositionWatch {
  onFix(fix: GeolocationResponse): void;
  onError?(error: GeolocationError): void;
  options?: GeolocationOptions;
}

const createDevice = ({
  platform = 'android' as LocationModules['platform'],
  granted = [FINE, COARSE],
  grantedByPrompt = [] as string[],
} = {}) => {
  const watches = new Set<PositionWatch>();
  const getStatuses = (names: string[], grantedNames: string[]) =>
    Object.fromEntries(
      names.map(name => [
        name,
        grantedNames.includes(name) ? 'granted' : 'denied',
      ]),
    );
  const startedWatches: PositionWatch[] = [];
  const modules = {
    platform,
    geolocation: {
      setRNConfiguration: jest.fn(),
      watchPosition: (onFix, onError, options) => {
        const watch = { onFix, onError, options };
        watches.add(watch);
        return startedWatches.push(watch) - 1;
      },
      clearWatch: watchId => watches.delete(startedWatches[watchId]),
    },
    permissions: {
      checkMultiple: jest
        .fn()
        .mockImplementation(async names => getStatuses(names, granted)),
      requestMultiple: jest
        .fn()
        .mockImplementation(async names => getStatuses(names, grantedByPrompt)),
    },
    linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
  } satisfies LocationModules;
  const provider = createLocationProvider(modules);

  return {
    ...modules,
    provider,
    watches,
    /** Starts a fix. `getResult` returns its position or error, or undefined while it is pending. */
    startFix: async (signal = new AbortController().signal) => {
      let result: unknown;
      provider.getPosition(signal).then(
        position => (result = position),
        error => (result = error),
      );
      await jest.advanceTimersByTimeAsync(0);
      return {
        getResult: () => jest.advanceTimersByTimeAsync(0).then(() => result),
      };
    },
    emitFix: ({ accuracy = 10, ageMs = 0 } = {}) =>
      watches.forEach(watch =>
        watch.onFix({
          coords: { latitude: 60.17, longitude: 24.94, accuracy },
          timestamp: Date.now() - ageMs,
        } as GeolocationResponse),
      ),
    emitError: (code: number, message: string) =>
      watches.forEach(watch =>
        watch.onError?.({ code, message } as GeolocationError),
      ),
  };
};

beforeEach(() => {
  jest.useFakeTimers();
});

describe('access', () => {
  test('hasAccess shows no prompt', async () => {
    const { provider, permissions } = createDevice({ granted: [] });

    expect(await provider.hasAccess()).toBe(false);
    expect(permissions.requestMultiple).not.toHaveBeenCalled();
  });

  test.each([
    ['android', [FINE, COARSE]],
    ['ios', [WHEN_IN_USE]],
  ] as const)('on %s, one prompt asks for %j', async (platform, names) => {
    const { provider, permissions } = createDevice({ platform, granted: [] });

    await Promise.all([provider.requestAccess(), provider.requestAccess()]);

    expect(permissions.requestMultiple.mock.calls).toEqual([[names]]);
  });

  test('a refused prompt gives denied', async () => {
    const { provider } = createDevice({ granted: [] });

    expect(await provider.requestAccess()).toBe('denied');
  });

  test('an approximate grant is accepted', async () => {
    const device = createDevice({ granted: [], grantedByPrompt: [COARSE] });

    expect(await device.provider.requestAccess()).toBe('granted');
  });

  test('an earlier approximate grant causes no further prompt', async () => {
    const { provider, permissions } = createDevice({ granted: [COARSE] });

    await provider.requestAccess();

    expect(permissions.requestMultiple).not.toHaveBeenCalled();
  });

  test("denied access opens the app's settings", async () => {
    const { provider, linking } = createDevice();

    await provider.openSettings('denied');

    expect(linking.openSettings).toHaveBeenCalled();
  });

  test("services off opens Android's location settings", async () => {
    const { provider, linking } = createDevice();

    await provider.openSettings('servicesOff');

    expect(linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});

describe('a position fix', () => {
  test('resolves with the first accurate fix and stops watching', async () => {
    const device = createDevice();
    const { getResult } = await device.startFix();

    device.emitFix({ accuracy: 12 });

    expect(await getResult()).toEqual({
      lat: 60.17,
      lon: 24.94,
      accuracyM: 12,
    });
    expect(device.watches.size).toBe(0);
  });

  test('uses Play services and leaves prompts to the permissions module', async () => {
    const device = createDevice();

    await device.startFix();

    expect(device.geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({
        locationProvider: 'playServices',
        skipPermissionRequests: true,
      }),
    );
  });

  test.each([
    ['a stale fix', { ageMs: 60_000 }],
    ['an invalid fix', { accuracy: -1 }],
  ])('ignores %s', async (_description, fix) => {
    const device = createDevice();
    const { getResult } = await device.startFix();

    device.emitFix(fix);
    await jest.advanceTimersByTimeAsync(REFINEMENT_TIMEOUT_MS);

    expect(await getResult()).toBeUndefined();
  });

  test('resolves with the best rough fix after the refinement timeout', async () => {
    const device = createDevice();
    const { getResult } = await device.startFix();

    [900, 200, 400].forEach(accuracy => device.emitFix({ accuracy }));
    await jest.advanceTimersByTimeAsync(REFINEMENT_TIMEOUT_MS);

    expect(await getResult()).toMatchObject({ accuracyM: 200 });
  });

  test('accepts the minutes-old fix of an approximate grant', async () => {
    const device = createDevice({ granted: [COARSE] });
    const { getResult } = await device.startFix();
    await jest.advanceTimersByTimeAsync(REFINEMENT_TIMEOUT_MS);

    device.emitFix({ accuracy: 2000, ageMs: 9 * 60_000 });

    expect(await getResult()).toMatchObject({ accuracyM: 2000 });
  });

  test('does not ask for GPS under an approximate grant', async () => {
    const device = createDevice({ granted: [COARSE] });

    await device.startFix();

    expect([...device.watches][0].options?.enableHighAccuracy).toBe(false);
  });

  test('survives a passing loss of signal', async () => {
    const device = createDevice();
    const { getResult } = await device.startFix();

    device.emitError(2, 'Location not available (FusedLocationProvider).');
    device.emitFix({ accuracy: 20 });

    expect(await getResult()).toMatchObject({ accuracyM: 20 });
  });

  test.each([
    [1, 'User denied access to location services.', 'denied'],
    [
      2,
      'Location not available (FusedLocationProvider/settings).',
      'servicesOff',
    ],
    [2, 'No location provider available.', 'servicesOff'],
  ])('error %i "%s" rejects with %s', async (code, message, reason) => {
    const device = createDevice();
    const { getResult } = await device.startFix();

    device.emitError(code, message);

    expect(await getResult()).toMatchObject({ reason });
    expect(device.watches.size).toBe(0);
  });

  test('rejects with denied when the grant has lapsed', async () => {
    const { getResult } = await createDevice({ granted: [] }).startFix();

    expect(await getResult()).toMatchObject({ reason: 'denied' });
  });

  test('an abort stops watching', async () => {
    const device = createDevice();
    const controller = new AbortController();
    const { getResult } = await device.startFix(controller.signal);

    controller.abort();

    expect(await getResult()).toMatchObject({ reason: 'unavailable' });
    expect(device.watches.size).toBe(0);
  });

  test('an aborted signal starts no watch', async () => {
    const device = createDevice();

    await device.startFix(AbortSignal.abort());

    expect(device.watches.size).toBe(0);
  });

  test('a second fix ends the first', async () => {
    const device = createDevice();
    const firstFix = await device.startFix();

    await device.startFix();

    expect(await firstFix.getResult()).toMatchObject({ reason: 'unavailable' });
    expect(device.watches.size).toBe(1);
  });
});

import { createFakeLifecycle } from '../../../dev/fakes/fakeSwitch';
import { createHaptics } from '../../../src/services/device/haptics.service';
import { createSystemFeatures } from '../../../src/services/device/system.service';

const createDevice = (initialUrl: string | null = null) => {
  const initialUrlPromise = Promise.resolve(initialUrl);
  const lifecycle = createFakeLifecycle();
  const modules = {
    localize: { findBestLanguageTag: jest.fn() },
    share: { share: jest.fn() },
    linking: {
      getInitialURL: () => initialUrlPromise,
      addEventListener: jest.fn(),
    },
    keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
  };
  const system = createSystemFeatures(modules, lifecycle);
  const emitUrl = (url: string) =>
    modules.linking.addEventListener.mock.calls[0][1]({ url });
  return { ...modules, system, lifecycle, emitUrl, initialUrlPromise };
};

test.each([
  [{ languageTag: 'de' }, 'de'],
  [undefined, 'en'],
])('the best match %j gives the language %s', (match, expected) => {
  const { system, localize } = createDevice();
  localize.findBestLanguageTag.mockReturnValue(match);

  expect(system.getDeviceLanguage()).toBe(expected);
});

test('text is shared as a message', async () => {
  const { system, share } = createDevice();

  await system.shareText('Milk\nEggs');

  expect(share.share).toHaveBeenCalledWith({ message: 'Milk\nEggs' });
});

test.each([
  [true, 'activateKeepAwake'],
  [false, 'deactivateKeepAwake'],
] as const)('setKeepAwake(%s) calls %s', (isEnabled, method) => {
  const { system, keepAwake } = createDevice();

  system.setKeepAwake(isEnabled);

  expect(keepAwake[method]).toHaveBeenCalledTimes(1);
});

test('a check plays a medium impact', () => {
  const trigger = jest.fn();

  createHaptics({ trigger }).play('check');

  expect(trigger).toHaveBeenCalledWith('impactMedium');
});

describe('links', () => {
  test('the launch URL is not reported again after a remount', async () => {
    const { system, initialUrlPromise } = createDevice('hereabouts://here');
    const listener = jest.fn();
    const unsubscribe = system.subscribeToLinks(listener);
    await initialUrlPromise;
    unsubscribe();

    system.subscribeToLinks(listener);
    await initialUrlPromise;

    expect(listener.mock.calls).toEqual([['hereabouts://here']]);
  });

  test('a subscriber that leaves at once does not consume the launch URL', async () => {
    const { system, initialUrlPromise } = createDevice('hereabouts://here');
    const listener = jest.fn();
    system.subscribeToLinks(jest.fn())();

    system.subscribeToLinks(listener);
    await initialUrlPromise;

    expect(listener).toHaveBeenCalledWith('hereabouts://here');
  });

  test('a new Android activity reports the same launch URL again', async () => {
    const { system, lifecycle, initialUrlPromise } =
      createDevice('hereabouts://here');
    const listener = jest.fn();
    const unsubscribe = system.subscribeToLinks(listener);
    await initialUrlPromise;
    lifecycle.setInForeground(false);
    unsubscribe();

    system.subscribeToLinks(listener);
    await initialUrlPromise;

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a URL that arrives before the first subscriber is held for it', async () => {
    const { system, emitUrl, initialUrlPromise } = createDevice();
    const listener = jest.fn();
    emitUrl('hereabouts://add');

    system.subscribeToLinks(listener);
    await initialUrlPromise;

    expect(listener.mock.calls).toEqual([['hereabouts://add']]);
  });

  test('later URLs are reported until the listener unsubscribes', () => {
    const { system, emitUrl } = createDevice();
    const listener = jest.fn();
    const unsubscribe = system.subscribeToLinks(listener);

    emitUrl('hereabouts://add');
    unsubscribe();
    emitUrl('hereabouts://here');

    expect(listener.mock.calls).toEqual([['hereabouts://add']]);
  });
});

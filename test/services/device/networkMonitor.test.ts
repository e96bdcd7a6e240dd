import { createFakeLifecycle } from '../../../dev/fakes/fakeSwitch';
import { createNetworkMonitor } from '../../../src/services/device/networkMonitor.service';

const createDevice = () => {
  const netInfo = {
    configure: jest.fn(),
    addEventListener: jest.fn(),
    refresh: jest.fn(),
  };
  const lifecycle = createFakeLifecycle();
  const monitor = createNetworkMonitor(netInfo, lifecycle);
  const emitState = (isConnected: boolean | null) =>
    netInfo.addEventListener.mock.calls[0][0]({
      isConnected,
      isInternetReachable: false,
    });
  return { netInfo, lifecycle, monitor, emitState };
};

test('the reachability request is switched off before NetInfo starts', () => {
  const { configure, addEventListener } = createDevice().netInfo;

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s gives isOnline=%s', (isConnected, expected) => {
  const { monitor, emitState } = createDevice();

  emitState(isConnected);

  expect(monitor.isOnline()).toBe(expected);
});

test('only changes are reported', () => {
  const { monitor, emitState } = createDevice();
  const listener = jest.fn();
  monitor.subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('in the background, an earlier offline state does not block requests', () => {
  const { monitor, lifecycle, emitState } = createDevice();
  emitState(false);

  lifecycle.setInForeground(false);

  expect(monitor.isOnline()).toBe(true);
});

test('the state is read again on return to the foreground', () => {
  const { netInfo, lifecycle } = createDevice();
  lifecycle.setInForeground(false);

  lifecycle.setInForeground(true);

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});

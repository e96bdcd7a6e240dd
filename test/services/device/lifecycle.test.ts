import type { AppStateStatus } from 'react-native';
import { createLifecycle } from '../../../src/services/device/lifecycle.service';

const createDevice = (currentState: AppStateStatus) => {
  const addEventListener = jest.fn();
  const lifecycle = createLifecycle({ currentState, addEventListener });
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const emitStates = (...states: AppStateStatus[]) =>
    states.forEach(state => addEventListener.mock.calls[0][1](state));
  return { lifecycle, listener, emitStates };
};

test('a launch by the watch starts in the background', () => {
  expect(createDevice('background').lifecycle.isInForeground()).toBe(false);
});

test('the inactive state of a permission prompt is not a change', () => {
  const { listener, emitStates } = createDevice('active');

  emitStates('inactive', 'active');

  expect(listener).not.toHaveBeenCalled();
});

test('leaving and returning are each reported once', () => {
  const { listener, emitStates } = createDevice('active');

  emitStates('inactive', 'background', 'inactive', 'active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

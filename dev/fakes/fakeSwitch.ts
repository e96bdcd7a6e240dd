import { createStore } from 'zustand/vanilla';
import type {
  AppLifecycle,
  NetworkMonitor,
  Unsubscribe,
} from '../../src/services/core/appServices';

interface FakeSwitch {
  getValue(): boolean;
  setValue(value: boolean): void;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

const createFakeSwitch = (): FakeSwitch => {
  const store = createStore<boolean>(() => true);
  return {
    getValue: store.getState,
    setValue: value => store.setState(value),
    subscribe: listener => store.subscribe(value => listener(value)),
  };
};

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export const createFakeNetworkMonitor = (): FakeNetworkMonitor => {
  const { getValue, setValue, subscribe } = createFakeSwitch();
  return { isOnline: getValue, setOnline: setValue, subscribe };
};

export interface FakeLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export const createFakeLifecycle = (): FakeLifecycle => {
  const { getValue, setValue, subscribe } = createFakeSwitch();
  return { isInForeground: getValue, setInForeground: setValue, subscribe };
};

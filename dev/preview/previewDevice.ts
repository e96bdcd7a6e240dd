import type { StoreApi } from 'zustand';
import type { RuntimeLoader } from '../../src/store/appRuntime';
import type { FakeServices } from '../../test/support/fakeServices';
import type { FakeWatch } from '../fakes/fakeWatch';
import type { Scenario } from './scenario';

/** The handle through which the control panel and Playwright drive one device. */
export interface PreviewDevice {
  scenario: StoreApi<Scenario>;
  fakes: FakeServices;
  watch: FakeWatch;
  loadRuntime: RuntimeLoader;
}

declare global {
  interface Window {
    device: PreviewDevice;
  }
}

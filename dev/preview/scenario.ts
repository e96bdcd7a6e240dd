import { LANGUAGES } from '../../src/domain/language';
import { REAL_POSITIONS } from './places';

/** The values of each control. The first value is the default. */
export const SCENARIO_OPTIONS = {
  stores: ['server', 'pharmacy', 'grocery', 'unnamedBank', 'none'],
  accuracyM: [12, 200],
  permission: ['granted', 'denied', 'servicesOff'],
  lookup: ['instant', 'slow', 'hangs', 'fails'],
  network: ['online', 'offline'],
  syncServer: ['real', 'fake', 'timeout', 500, 403],
  cloudAccount: ['mine', 'someoneElse', 'signedOut'],
  appState: ['foreground', 'background'],
  clockHours: [0, 2, 43, 47, 49, 960],
  ai: ['unsupported', 'answers', 'hangs'],
  fault: ['none', 'storageWrite', 'storageRead', 'nearbyCrash'],
  deviceLanguage: LANGUAGES,
  theme: ['auto', 'light', 'dark'],
  textScale: [1, 1.3, 2],
} as const;

/** The simulated world around one device. */
export type Scenario = {
  [
    Name in keyof typeof SCENARIO_OPTIONS
  ]: (typeof SCENARIO_OPTIONS)[Name][number];
} & {
  /** "lat, lon" */
  position: string;
};

const DEFAULT_SCENARIO = {
  ...Object.fromEntries(
    Object.entries(SCENARIO_OPTIONS).map(([name, values]) => [name, values[0]]),
  ),
  position: Object.values(REAL_POSITIONS)[0],
} as Scenario;

/** Returns the defaults, overridden by the JSON in the `scenario` query parameter. */
export const parseScenario = (query: URLSearchParams): Scenario => ({
  ...DEFAULT_SCENARIO,
  ...JSON.parse(query.get('scenario') ?? '{}'),
});

/* global beforeEach, jest */
const { START_TIME } = require('./factories');

// The Jest setup that each library documents.
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Each screen test starts at the same time, with no timer left from the previous one.
beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

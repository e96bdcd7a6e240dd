import {
  stampAutomaticChange,
  stampUserChange,
} from '../../src/domain/timestamps';
import { buildItem, buildTimestamp } from '../support/factories';
import { ORIGIN } from '../support/listContext';

test('a user change takes the time and device of its origin', () => {
  expect(stampUserChange(buildItem(), ORIGIN)).toMatchObject({
    updatedAt: buildTimestamp(60_000),
    deviceId: 'device-b',
  });
});

test('a user change is 1 s later than a version from a fast clock', () => {
  const item = buildItem({ updatedAt: buildTimestamp(7_200_000) });

  expect(stampUserChange(item, ORIGIN).updatedAt).toBe(
    buildTimestamp(7_201_000),
  );
});

test('an automatic change is 1 ms later than the previous version', () => {
  expect(stampAutomaticChange(buildItem(), 'device-b')).toMatchObject({
    updatedAt: buildTimestamp(1),
    deviceId: 'device-b',
  });
});

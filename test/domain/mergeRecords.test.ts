import mergeVectors from '../../fixtures/merge-vectors.json';
import { compareVersions, mergeRecords } from '../../src/domain/mergeRecords';
import { buildItem } from '../support/factories';

test.each(mergeVectors)('$description', ({ existing, incoming, winner }) => {
  const order = compareVersions(incoming, existing);

  expect(order > 0 ? 'incoming' : 'existing').toBe(winner);
});

test('remote records are classified against their local versions', () => {
  const local = buildItem({ updatedAt: '2027-03-02T00:00:00.000Z' });
  const older = { ...local, updatedAt: '2027-03-01T00:00:00.000Z' };
  const newer = { ...local, updatedAt: '2027-03-03T00:00:00.000Z' };
  const unknown = buildItem();

  const result = mergeRecords([older, { ...local }, newer, unknown], record =>
    record === unknown ? undefined : local,
  );

  expect(result).toEqual({
    newerRemoteRecords: [newer, unknown],
    newerLocalRecords: [local],
    equalRecords: [local],
  });
});

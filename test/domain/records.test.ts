import { listRecordSchema } from '../../src/domain/records';
import { buildItem, buildOverride } from '../support/factories';

test.each([buildItem(), buildOverride()])(
  'an $kind keeps a field from a newer app version',
  record => {
    const newerRecord = { ...record, aisle: 7 };

    expect(listRecordSchema.parse(newerRecord)).toEqual(newerRecord);
  },
);

test.each([
  { name: '' },
  { categories: ['florist'] },
  { status: 'archived' },
  { updatedAt: 'yesterday' },
])('an item with %j is invalid', fields => {
  const result = listRecordSchema.safeParse({ ...buildItem(), ...fields });

  expect(result.success).toBe(false);
});

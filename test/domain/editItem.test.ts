import {
  categorizeRenamedItem,
  createItemTextSchema,
  planItemEdit,
  type ItemEdit,
  type ItemText,
} from '../../src/domain/editItem';
import type { Item } from '../../src/domain/records';
import {
  buildItem,
  buildOverride,
  buildPurchasedItem,
  buildTimestamp,
} from '../support/factories';
import { buildListContext } from '../support/listContext';

const milk = buildItem({ name: 'Milk' });

const buildEdit = (fields: Partial<ItemEdit> = {}): ItemEdit => ({
  name: 'Milk',
  quantity: '',
  note: '',
  categories: ['grocery'],
  ...fields,
});

describe('createItemTextSchema', () => {
  const getErrors = (text: Partial<ItemText>, otherItems: Item[] = []) =>
    createItemTextSchema(milk, [milk, ...otherItems])
      .safeParse(buildEdit(text))
      .error?.issues.map(issue => issue.message) ?? [];

  test('accepts another spelling of the own name', () => {
    expect(getErrors({ name: 'MILKS' })).toEqual([]);
  });

  test('rejects a name that is only punctuation', () => {
    expect(getErrors({ name: '?!' })).toEqual(['empty']);
  });

  test('counts code points and ignores outer spaces', () => {
    expect(getErrors({ name: ` ${'🥛'.repeat(80)} ` })).toEqual([]);
    expect(getErrors({ name: '🥛'.repeat(81) })).toEqual(['tooLong']);
  });

  test('rejects the name of another open item', () => {
    const eggs = buildItem({ name: 'Eggs' });

    expect(getErrors({ name: 'egg' }, [eggs])).toEqual(['duplicate']);
  });

  test('accepts the name of a purchased item', () => {
    const eggs = buildPurchasedItem({ name: 'Eggs' });

    expect(getErrors({ name: 'Eggs' }, [eggs])).toEqual([]);
  });
});

describe('categorizeRenamedItem', () => {
  test('keeps the categories if the new name is unknown', () => {
    const result = categorizeRenamedItem(milk, 'Zorbplex', buildListContext());

    expect(result.categories).toEqual(['grocery']);
  });

  test('keeps the categories if only the spelling changes', () => {
    const item = buildItem({ categories: ['bank'], catSource: 'ai' });

    const result = categorizeRenamedItem(item, 'MILK', buildListContext());

    expect(result.categories).toEqual(['bank']);
  });

  test('uses the override of the new name', () => {
    const override = buildOverride({ name: 'Stamps', categories: ['bank'] });
    const context = buildListContext([], [override]);

    const result = categorizeRenamedItem(milk, 'Stamps', context);

    expect(result.categories).toEqual(['bank']);
  });
});

describe('planItemEdit', () => {
  test('formats the text and sets the source to user, without an override', () => {
    const edit = buildEdit({ name: ' oat\nmilk ', quantity: ' 2 ', note: ' ' });

    expect(planItemEdit(milk, edit, buildListContext())).toMatchObject([
      {
        name: 'Oat milk',
        normName: 'oat milk',
        quantity: '2',
        note: undefined,
        catSource: 'user',
      },
    ]);
  });

  test('writes an override for edited categories', () => {
    const edit = buildEdit({ categories: ['bank'] });

    expect(planItemEdit(milk, edit, buildListContext())).toMatchObject([
      { kind: 'item', categories: ['bank'] },
      { kind: 'override', normName: 'milk', categories: ['bank'] },
    ]);
  });

  test('writes no override for categories that follow from a new name', () => {
    const edit = buildEdit({ name: 'Stamps', categories: ['post_office'] });

    expect(planItemEdit(milk, edit, buildListContext())).toHaveLength(1);
  });

  test('copies the override of the old name to the new name', () => {
    const item = buildItem({ categories: ['bank'] });
    const context = buildListContext(
      [],
      [buildOverride({ categories: ['bank'] })],
    );
    const edit = buildEdit({ name: 'Oat milk', categories: ['bank'] });

    const [, override] = planItemEdit(item, edit, context);

    expect(override).toMatchObject({
      normName: 'oat milk',
      categories: ['bank'],
    });
  });

  test('stamps a new override later than a removed one from a fast clock', () => {
    const updatedAt = buildTimestamp(3_600_000);
    const removedOverride = buildOverride({ isDeleted: true, updatedAt });
    const context = buildListContext([], [removedOverride]);
    const edit = buildEdit({ categories: ['bank'] });

    const [, override] = planItemEdit(milk, edit, context);

    expect(override).toMatchObject({
      isDeleted: false,
      updatedAt: buildTimestamp(3_601_000),
    });
  });
});

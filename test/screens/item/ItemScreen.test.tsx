import { screen } from '@testing-library/react-native';
import type { Item, ListRecord } from '../../../src/domain/records';
import {
  buildItem,
  buildOverride,
  buildUnknownItem,
  readStoredItems,
} from '../../support/factories';
import {
  renderApp,
  renderSyncedApp,
  runExternalEvent,
} from '../../support/renderApp';
import {
  getAnnouncements,
  getButton,
  getCheckboxLabels,
  getHeading,
  getListGroups,
  queryHeading,
} from '../../support/screenQueries';
import {
  openItem,
  openSettings,
  pressButton,
  pressCheckbox,
  typeText,
} from '../../support/userActions';

const renderItemScreen = async (
  item: Item = buildItem(),
  ...otherRecords: ListRecord[]
) => {
  const services = await renderApp([item, ...otherRecords]);
  await openItem(item.name);
  return services;
};

const renderSyncedItemScreen = async () => {
  const app = await renderSyncedApp([buildItem({ name: 'Milk' })]);
  await openItem('Milk');
  return app;
};

const getCheckedChips = () => getCheckboxLabels({ checked: true });

test.each([
  ['dictionary', 'Sorted by the built-in dictionary'],
  ['ai', 'Sorted by AI on your device'],
  ['user', 'Sorted by you'],
  ['none', 'Not sorted yet. Pick where you’d buy it.'],
] as const)('the source "%s" is explained', async (catSource, expectedText) => {
  await renderItemScreen(buildItem({ catSource }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('saving', () => {
  test('returns to the List, which shows the edit', async () => {
    await renderItemScreen();
    await typeText('Name', 'oat milk');
    await typeText('Amount', '2 l');
    await typeText('Note', 'Barista');

    await pressButton('Save');

    expect(getButton('Oat milk, 2 l, Barista')).toBeOnTheScreen();
  });

  test('with edited chips adds a correction', async () => {
    await renderItemScreen();
    await pressCheckbox('Pharmacy');

    await pressButton('Save');

    await openSettings();
    expect(getButton('Your corrections, 1 item')).toBeOnTheScreen();
  });

  test('with no chip lists the item under Other', async () => {
    await renderItemScreen();
    await pressCheckbox('Grocery');

    await pressButton('Save');

    expect(getListGroups()).toEqual({ Other: ['Milk'] });
  });
});

describe('renaming', () => {
  test('updates untouched chips', async () => {
    await renderItemScreen();

    await typeText('Name', 'Stamps');

    expect(getCheckedChips()).toEqual(['Post office']);
  });

  test('keeps chips that the user has changed', async () => {
    await renderItemScreen();
    await pressCheckbox('Bank');

    await typeText('Name', 'Stamps');

    expect(getCheckedChips()).toEqual(['Grocery', 'Bank']);
  });

  test('keeps the chips of a name that has a correction', async () => {
    await renderItemScreen(
      buildItem({ categories: ['bank'], catSource: 'user' }),
      buildOverride({ categories: ['bank'] }),
    );

    await typeText('Name', 'Stamps');

    expect(getCheckedChips()).toEqual(['Bank']);
  });
});

test.each([
  ['an empty name', 'Name', ' ', 'Give it a name.'],
  ['a long name', 'Name', 'a'.repeat(81), 'Use 80 characters or fewer.'],
  ['a duplicate name', 'Name', 'egg', 'That’s already on your list.'],
  ['a long amount', 'Amount', '1'.repeat(21), 'Use 20 characters or fewer.'],
  ['a long note', 'Note', 'a'.repeat(201), 'Use 200 characters or fewer.'],
])('%s shows an error and is not saved', async (_, label, text, error) => {
  const items = [buildItem(), buildItem({ name: 'Eggs' })];
  const { storage } = await renderItemScreen(items[0], items[1]);
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(error);
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect(readStoredItems(storage)).toEqual(items);
});

test('a field error is announced', async () => {
  await renderItemScreen();

  await typeText('Name', '');

  expect(getAnnouncements()).toContain('Give it a name.');
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    await renderItemScreen();

    await pressButton('Back');

    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });

  test('Keep editing retains the typed text', async () => {
    await renderItemScreen();
    await typeText('Note', 'Barista');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(queryHeading('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Barista');
  });

  test('Discard drops a change of the chips', async () => {
    await renderItemScreen(buildUnknownItem());
    await pressCheckbox('Bank');
    await pressButton('Back');

    await pressButton('Discard');

    expect(getListGroups()).toEqual({ Other: ['Zorbplex'] });
  });

  test('Delete closes the screen despite changes, and offers Undo', async () => {
    await renderItemScreen();
    await typeText('Note', 'Barista');

    await pressButton('Delete');
    expect(getHeading('Your list is empty —')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });
});

describe('a change on another device', () => {
  test('updates untouched fields and keeps typed text', async () => {
    const { otherDevice } = await renderSyncedItemScreen();
    await typeText('Note', 'Barista');

    await runExternalEvent(() =>
      otherDevice.editItem('Milk', { quantity: '2', note: 'Whole' }),
    );

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Barista');
  });

  test('does not lift the question about unsaved text', async () => {
    const { otherDevice } = await renderSyncedItemScreen();
    await typeText('Note', 'Barista');
    await runExternalEvent(() =>
      otherDevice.editItem('Milk', { quantity: '2' }),
    );

    await pressButton('Back');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('is not treated as an unsaved change', async () => {
    const { otherDevice } = await renderSyncedItemScreen();
    await runExternalEvent(() =>
      otherDevice.editItem('Milk', { name: 'Cash', categories: ['bank'] }),
    );

    await pressButton('Back');

    expect(getListGroups()).toEqual({ Bank: ['Cash'] });
  });

  test('that deletes the item is shown, and the edit can restore it', async () => {
    const { otherDevice } = await renderSyncedItemScreen();
    await typeText('Note', 'Barista');

    await runExternalEvent(() => otherDevice.deleteItem('Milk'));
    expect(screen.getByText('This item was deleted')).toBeOnTheScreen();

    await pressButton('Restore and save');
    expect(getButton('Milk, Barista')).toBeOnTheScreen();
  });
});

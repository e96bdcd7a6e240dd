import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import {
  buildItem,
  buildItems,
  buildPurchasedItem,
  readStoredItems,
} from '../../support/factories';
import { renderApp, runExternalEvent } from '../../support/renderApp';
import {
  findAncestor,
  getAnnouncements,
  getButton,
  getLabel,
  getListGroups,
  getQuickAddField,
  queryButton,
} from '../../support/screenQueries';
import {
  pressButton,
  pressReturn,
  submitLine,
  typeLine,
} from '../../support/userActions';

const getSuggestionLabels = () =>
  screen.queryAllByRole('button', { name: /^Add (?!to list)/ }).map(getLabel);

describe('first launch', () => {
  test('opens on the empty List with the field focused', async () => {
    await renderApp();

    expect(screen.getByText('Your list is empty —')).toBeOnTheScreen();
    expect(getQuickAddField()).toHaveProp('autoFocus', true);
  });

  test('places the main button inside the keyboard-avoiding view', async () => {
    await renderApp();

    const avoidingView = findAncestor(
      getButton('What’s here?'),
      ({ props }) => 'keyboardVerticalOffset' in props,
    );

    expect(avoidingView).toHaveProp('behavior', 'padding');
  });

  test('adds a pressed example together with the text in the field', async () => {
    await renderApp();
    await typeLine('eggs');

    await pressButton('Add Stamps');

    expect(getListGroups()).toEqual({
      Grocery: ['Eggs'],
      'Post office': ['Stamps'],
    });
  });
});

describe('submitting a line', () => {
  test('Return clears the field and keeps the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderApp();
    const field = getQuickAddField();

    await submitLine('milk');

    expect(field).toBeOnTheScreen();
    expect(field).toHaveDisplayValue('');
    expect(field).toHaveProp('submitBehavior', 'submit');
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  test('the add button saves a multi-line paste as one item per line', async () => {
    await renderApp();
    await typeLine('- milk\n- eggs');

    await pressButton('Add to list');

    expect(getListGroups()).toEqual({ Grocery: ['Milk', 'Eggs'] });
  });

  test('the result is announced', async () => {
    await renderApp();

    await submitLine('milk, eggs');

    expect(getAnnouncements()).toEqual(['Added 2']);
  });

  test('Return in a blank field shows no toast', async () => {
    await renderApp();

    await submitLine('  ');

    expect(getAnnouncements()).toEqual([]);
  });

  test('a line of punctuation asks for a name', async () => {
    await renderApp();

    await submitLine(', ; ...');

    expect(
      screen.getByText('Type the name of something to buy'),
    ).toBeOnTheScreen();
  });

  test('a new quantity updates the open item', async () => {
    await renderApp([buildItem({ name: 'Bagels', quantity: '2' })]);

    await submitLine('6 bagels');

    expect(getButton('Bagels, 6')).toBeOnTheScreen();
    expect(screen.getByText('1 amount updated')).toBeOnTheScreen();
  });

  test('the name of a purchased item reopens that item', async () => {
    await renderApp([buildPurchasedItem({ name: 'Milk' })]);

    await submitLine('milk');

    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });
});

describe('refused input', () => {
  test('a part over 80 characters is reported and stays in the field', async () => {
    const longName = 'a'.repeat(81);
    await renderApp();

    await submitLine(`milk, ${longName}`);

    expect(getQuickAddField()).toHaveDisplayValue(longName);
    expect(
      screen.getByText('Added 1 · 1 over 80 characters, left in the field'),
    ).toBeOnTheScreen();
  });

  test('parts past the 50th stay in the field for the next Return', async () => {
    const names = Array.from({ length: 52 }, (_, index) => `Item${index}`);
    const { storage } = await renderApp();

    await submitLine(names.join(', '));
    expect(getQuickAddField()).toHaveDisplayValue('Item50, Item51');
    expect(
      screen.getByText('Added 50 · 2 more left in the field (50 at a time)'),
    ).toBeOnTheScreen();

    await pressReturn();
    expect(readStoredItems(storage)).toHaveLength(52);
  });

  test('a paste over 20,000 characters adds nothing and stays in the field', async () => {
    const paste = 'milk, '.repeat(4000);
    const { storage } = await renderApp();

    await submitLine(paste);

    expect(screen.getByText(/over 20,000 characters/)).toBeOnTheScreen();
    expect(getQuickAddField().props.value).toBe(paste);
    expect(readStoredItems(storage)).toEqual([]);
  });
});

describe('suggestions', () => {
  test('a suggestion completes the last part and adds the whole line', async () => {
    await renderApp(buildItems('Rice'));
    await typeLine('eggs, 6 bana');

    await pressButton(/^Add Bananas?$/);

    expect(getListGroups().Grocery).toHaveLength(3);
    expect(getButton(/^Bananas?, 6$/)).toBeOnTheScreen();
  });

  test('a recent item is suggested before the dictionary', async () => {
    await renderApp([buildPurchasedItem({ name: 'Bananarama mix' })]);

    await typeLine('bana');

    expect(getSuggestionLabels()[0]).toBe('Add Bananarama mix');
    expect(getSuggestionLabels().length).toBeGreaterThan(1);
  });

  test('an open item is not suggested', async () => {
    await renderApp(buildItems('Bananas'));

    await typeLine('bana');

    expect(queryButton(/^Add Bananas?$/)).toBeNull();
  });

  test('an empty field offers purchases, and no item that was only deleted', async () => {
    await renderApp([
      buildItem({ name: 'Rice' }),
      buildPurchasedItem({ name: 'Oat milk', status: 'deleted' }),
      buildItem({ name: 'Typo', status: 'deleted' }),
    ]);

    expect(getSuggestionLabels()).toEqual(['Add Oat milk']);
  });

  test('suggestions disappear with the keyboard', async () => {
    await renderApp([buildPurchasedItem()]);
    expect(getSuggestionLabels()).toEqual(['Add Milk']);

    await runExternalEvent(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(getSuggestionLabels()).toEqual([]);
  });

  test('one press adds a recent purchase', async () => {
    await renderApp([buildPurchasedItem({ name: 'Leeks', status: 'deleted' })]);

    await pressButton('Add Leeks');

    expect(getListGroups()).toEqual({ Grocery: ['Leeks'] });
  });
});

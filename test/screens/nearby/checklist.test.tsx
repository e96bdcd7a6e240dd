import { screen } from '@testing-library/react-native';
import type { Item } from '../../../src/domain/records';
import {
  buildItem,
  buildItems,
  buildPurchasedItem,
  buildStore,
  buildUnknownItem,
} from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import {
  getAnnouncements,
  getCheckboxLabels,
  getHeading,
  getLabel,
  getListGroups,
  queryHeading,
} from '../../support/screenQueries';
import {
  checkItem,
  openItem,
  openNearbyAt,
  pressButton,
  typeText,
} from '../../support/userActions';

const STORES = [
  buildStore({ name: 'Tool Barn', category: 'hardware', distanceM: 80 }),
  buildStore({ name: 'Corner Market', category: 'grocery', distanceM: 30 }),
  buildStore({ name: 'Elm Pharmacy', category: 'pharmacy', distanceM: 50 }),
];

/** Opens the nearby screen at a grocery store. */
const renderChecklist = async (items: Item[] = []) => {
  const services = await renderApp(items);
  await openNearbyAt(services, ...STORES);
  return services;
};

describe('checking items', () => {
  test('a row is one checkbox that includes the quantity and note', async () => {
    await renderChecklist([buildItem({ quantity: '2', note: 'Whole' })]);

    expect(getCheckboxLabels()).toEqual(['Milk, 2, Whole']);
  });

  test('progress counts the items purchased during this visit', async () => {
    await renderChecklist([
      ...buildItems('Milk', 'Eggs'),
      buildPurchasedItem({ name: 'Rice' }),
    ]);

    await checkItem('Milk');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      text: '1 of 2',
    });
    expect(getCheckboxLabels({ checked: true })).toEqual(['Milk']);
  });

  test('the last check shows and announces "All done here", with a haptic', async () => {
    const { haptics } = await renderChecklist(buildItems('Milk'));

    await checkItem('Milk');

    expect(getHeading('All done here')).toBeOnTheScreen();
    expect(getAnnouncements().at(-1)).toBe('All done here');
    expect(haptics.playedEffects.slice(-2)).toEqual(['check', 'success']);
  });

  test('Undo returns the last item to the checklist', async () => {
    await renderChecklist(buildItems('Milk'));
    await checkItem('Milk');

    await pressButton('Undo');

    expect(queryHeading('All done here')).toBeNull();
    expect(getCheckboxLabels({ checked: false })).toEqual(['Milk']);
  });

  test('unchecked items stay on the List', async () => {
    await renderChecklist(buildItems('Milk', 'Eggs'));
    await checkItem('Milk');

    await pressButton('Back');

    expect(getListGroups()).toEqual({ Grocery: ['Eggs'], Purchased: ['Milk'] });
  });
});

describe('other stores', () => {
  test('chips are sorted by distance and end with "Another kind of store"', async () => {
    await renderChecklist();

    const chips = screen.getAllByRole('button', { name: / m$|^Another/ });

    expect(chips.map(getLabel)).toEqual([
      'Elm Pharmacy, Pharmacy, 50 m',
      'Tool Barn, Hardware, 80 m',
      'Another kind of store',
    ]);
  });

  test('a chip switches to that store, which may have nothing to buy', async () => {
    await renderChecklist(buildItems('Milk'));

    await pressButton(/^Elm Pharmacy/);

    expect(getHeading('Elm Pharmacy')).toBeOnTheScreen();
    expect(
      getHeading('Nothing on your list for a pharmacy.'),
    ).toBeOnTheScreen();
  });

  test('"Another kind of store" filters by a picked category', async () => {
    await renderChecklist([buildItem({ name: 'Cash', categories: ['bank'] })]);

    await pressButton('Another kind of store');
    await pressButton('Bank, 1 item');

    expect(getCheckboxLabels()).toEqual(['Cash']);
  });
});

describe('the link to unsorted items', () => {
  test('counts them without naming them, and opens the List', async () => {
    await renderChecklist([
      buildUnknownItem({ name: 'Zorbplex' }),
      buildItem({ name: 'Blorf', categories: [], catSource: 'user' }),
      buildItem({ name: 'Socks', categories: ['other'], catSource: 'user' }),
    ]);
    expect(screen.queryByText(/Zorbplex|Blorf/)).toBeNull();

    await pressButton('2 items aren’t sorted yet');

    expect(getListGroups().Other).toContain('Zorbplex');
  });

  test('still counts an unknown item after a note was added to it', async () => {
    const services = await renderApp([buildUnknownItem()]);
    await openItem('Zorbplex');
    await typeText('Note', 'The blue one');
    await pressButton('Save');

    await openNearbyAt(services, ...STORES);

    expect(screen.getByText(/^1 item isn’t sorted yet/)).toBeOnTheScreen();
  });
});

test('the display stays awake until the user leaves the screen', async () => {
  const { system } = await renderChecklist();
  expect(system.isKeptAwake).toBe(true);

  await pressButton('Back');

  expect(system.isKeptAwake).toBe(false);
});

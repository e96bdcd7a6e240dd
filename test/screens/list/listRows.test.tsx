import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import {
  buildItem,
  buildItems,
  buildPurchasedItem,
  buildTimestamp,
} from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderApp } from '../../support/renderApp';
import {
  getAnnouncements,
  getButton,
  getCheckbox,
  getHeading,
  getLabel,
  getListGroups,
  queryButton,
} from '../../support/screenQueries';
import {
  CHECK_HOLD_MS,
  checkItem,
  pressButton,
  pressCheckbox,
  runRowAction,
  submitLine,
  typeLine,
} from '../../support/userActions';

/**
 * Returns a function that lists the rows rendered since this call. A row passes
 * new handlers to its checkbox on each render, which replaces that element's props.
 */
const trackRowRenders = () => {
  const initialProps = new Set(
    screen.getAllByRole('checkbox').map(({ props }) => props),
  );
  return () =>
    screen
      .getAllByRole('checkbox')
      .filter(({ props }) => !initialProps.has(props))
      .map(getLabel);
};

describe('rows', () => {
  test('a row is labelled with its quantity, note and other groups', async () => {
    await renderApp([
      buildItem({
        name: 'Batteries',
        quantity: '4',
        note: 'AA',
        categories: ['grocery', 'hardware'],
      }),
    ]);

    expect(getButton('Batteries, 4, AA, Also at: Hardware')).toBeOnTheScreen();
    expect(getButton('Batteries, 4, AA, Also at: Grocery')).toBeOnTheScreen();
  });

  test('an unknown item shows as sorting until the AI result moves it', async () => {
    const { categorizer } = await renderApp();
    categorizer.isSupported = true;
    categorizer.delayMs = 1000;

    await submitLine('zorbplex');
    expect(getButton('Zorbplex, Sorting…')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getListGroups()).toEqual({ Hardware: ['Zorbplex'] });
    expect(getButton('Zorbplex')).toBeOnTheScreen();
  });
});

describe('checking', () => {
  test('the ring fills at once, and the row moves after the hold', async () => {
    await renderApp(buildItems('Milk', 'Eggs'));

    await fireEvent.press(getCheckbox('Milk'));
    await advanceTime(CHECK_HOLD_MS - 1);
    expect(getCheckbox('Milk')).toBeChecked();
    expect(getListGroups()).toEqual({ Grocery: ['Milk', 'Eggs'] });

    await advanceTime(1);
    expect(getListGroups()).toEqual({ Grocery: ['Eggs'], Purchased: ['Milk'] });
  });

  test('a second press during the hold leaves the item open', async () => {
    await renderApp(buildItems('Milk', 'Eggs'));
    await pressCheckbox('Milk');

    await checkItem('Milk');

    expect(getListGroups()).toEqual({ Grocery: ['Milk', 'Eggs'] });
  });

  test('a check plays a haptic and is announced', async () => {
    const { haptics } = await renderApp(buildItems('Milk'));

    await pressCheckbox('Milk');

    expect(haptics.playedEffects).toEqual(['check']);
    expect(getAnnouncements()).toEqual(['Got “Milk”']);
  });

  test('Undo opens the checked item', async () => {
    await renderApp(buildItems('Milk'));
    await checkItem('Milk');

    await pressButton('Undo');

    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });

  test('a screen-reader action checks the item', async () => {
    await renderApp(buildItems('Milk'));

    await runRowAction('Milk', 'Got it');

    expect(getCheckbox('Milk')).toBeChecked();
  });

  test('checking the last open item says that the list is complete', async () => {
    await renderApp(buildItems('Milk'));

    await checkItem('Milk');

    expect(getHeading('That’s everything')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('a screen-reader action deletes the item and names it in a toast', async () => {
    await renderApp(buildItems('Milk', 'Eggs'));

    await runRowAction('Milk', 'Delete');

    expect(getListGroups()).toEqual({ Grocery: ['Eggs'] });
    expect(screen.getByText('Deleted “Milk”')).toBeOnTheScreen();
  });

  test('Undo returns the item to its position', async () => {
    await renderApp(buildItems('Milk', 'Eggs'));
    await runRowAction('Milk', 'Delete');

    await pressButton('Undo');

    expect(getListGroups()).toEqual({ Grocery: ['Milk', 'Eggs'] });
  });

  test('the undo toast lasts 5 seconds', async () => {
    await renderApp(buildItems('Milk'));
    await runRowAction('Milk', 'Delete');

    await advanceTime(4900);
    expect(getButton('Undo')).toBeOnTheScreen();

    await advanceTime(100);
    expect(queryButton('Undo')).toBeNull();
  });

  test('a toast that replaces another gets its own 5 seconds and its own undo', async () => {
    await renderApp(buildItems('Milk', 'Eggs'));
    await runRowAction('Milk', 'Delete');
    await advanceTime(4000);
    await runRowAction('Eggs', 'Delete');
    await advanceTime(4900);

    await pressButton('Undo');

    expect(getListGroups()).toEqual({ Grocery: ['Eggs'] });
  });
});

describe('Purchased', () => {
  test('the time left counts down while the List is open', async () => {
    const purchasedAt = buildTimestamp(-47.5 * millisecondsInHour);
    await renderApp([buildPurchasedItem({ purchasedAt })]);
    expect(getButton('Milk, Clears in 30 minutes')).toBeOnTheScreen();

    await advanceTime(millisecondsInMinute);

    expect(getButton('Milk, Clears in 29 minutes')).toBeOnTheScreen();
  });

  test('Clear removes only the purchased items, and Undo returns them as purchased', async () => {
    await renderApp([
      buildItem({ name: 'Rice' }),
      buildPurchasedItem({ name: 'Milk' }),
      buildPurchasedItem({ name: 'Eggs', purchasedAt: buildTimestamp(-1) }),
    ]);

    await pressButton('Clear purchased items');
    expect(getListGroups()).toEqual({ Grocery: ['Rice'] });
    expect(screen.getByText('Cleared 2 items')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(getListGroups().Purchased).toEqual(['Milk', 'Eggs']);
  });
});

describe('work per interaction', () => {
  test('a keystroke renders no row', async () => {
    await renderApp(buildItems('Milk', 'Eggs', 'Rice'));
    const getRenderedRows = trackRowRenders();

    await typeLine('b');

    expect(getRenderedRows()).toEqual([]);
  });

  test('a check renders only its own row, also when that row moves', async () => {
    await renderApp(buildItems('Milk', 'Eggs', 'Rice', 'Leeks', 'Tea'));
    const getRenderedRows = trackRowRenders();

    await checkItem('Rice');

    expect(getRenderedRows()).toEqual(['Rice']);
  });

  test('a check writes one storage key once', async () => {
    const items = buildItems('Milk', 'Eggs');
    const onWrite = jest.fn();
    const storage = createFakeStorage(new Map(), onWrite);
    const services = { ...createFakeServices(), storage };
    // Online, the server's acknowledgement would cause a write of its own.
    services.networkMonitor.setOnline(false);
    await renderApp(items, services);
    onWrite.mockClear();

    await checkItem('Milk');

    expect(onWrite.mock.calls).toEqual([[[`record:item:${items[0].id}`]]]);
  });
});

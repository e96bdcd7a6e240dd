import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import {
  buildItem,
  buildOverride,
  buildPurchasedItem,
  buildTimestamp,
} from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import {
  getButton,
  getHeading,
  getListGroups,
  queryButton,
} from '../../support/screenQueries';
import {
  openSettings,
  pressButton,
  submitLine,
} from '../../support/userActions';

const returnToList = async () => {
  await pressButton('Back');
  await pressButton('Back');
};

describe('Corrections', () => {
  const renderCorrections = async (...names: string[]) => {
    await renderApp(
      names.map(name => buildOverride({ name, categories: ['bank'] })),
    );
    await openSettings(/^Your corrections/);
  };

  test('without any, shows an empty state and no reset', async () => {
    await renderCorrections();

    expect(getHeading('No corrections yet')).toBeOnTheScreen();
    expect(queryButton('Reset all')).toBeNull();
  });

  test('removing one returns only that name to the dictionary', async () => {
    await renderCorrections('Milk', 'Eggs');

    await pressButton('Remove correction for Milk');

    await returnToList();
    await submitLine('milk, eggs');
    expect(getListGroups()).toEqual({ Grocery: ['Milk'], Bank: ['Eggs'] });
  });

  test('a confirmed reset removes all', async () => {
    await renderCorrections('Milk', 'Eggs');
    await pressButton('Reset all');

    await pressButton('Reset');

    expect(getHeading('No corrections yet')).toBeOnTheScreen();
  });

  test('a cancelled reset removes none', async () => {
    await renderCorrections('Milk');
    await pressButton('Reset all');

    await pressButton('Cancel');

    expect(getButton('Remove correction for Milk')).toBeOnTheScreen();
  });
});

describe('Recently deleted', () => {
  test('without deleted items, shows an empty state', async () => {
    await renderApp([buildItem()]);

    await openSettings(/^Recently deleted/);

    expect(getHeading('Nothing here')).toBeOnTheScreen();
  });

  test('says when each item was deleted or purchased', async () => {
    await renderApp([
      buildItem({
        status: 'deleted',
        updatedAt: buildTimestamp(-2 * millisecondsInHour),
      }),
      buildPurchasedItem({
        name: 'Eggs',
        purchasedAt: buildTimestamp(-72 * millisecondsInHour),
      }),
    ]);

    await openSettings(/^Recently deleted/);

    expect(screen.getByText('Deleted 2 hours ago')).toBeOnTheScreen();
    expect(screen.getByText('Purchased 3 days ago')).toBeOnTheScreen();
  });

  test('Restore returns a cleared purchase to the List as an open item', async () => {
    await renderApp([buildPurchasedItem({ status: 'deleted' })]);
    await openSettings(/^Recently deleted/);

    await pressButton('Restore Milk');
    expect(screen.getByText('“Milk” is back on your list')).toBeOnTheScreen();

    await returnToList();
    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });

  test('Restore removes the row also when it merges into an open item', async () => {
    await renderApp([
      buildItem(),
      buildItem({ status: 'deleted', note: 'Whole' }),
    ]);
    await openSettings(/^Recently deleted/);

    await pressButton('Restore Milk');
    expect(queryButton('Restore Milk')).toBeNull();

    await returnToList();
    expect(getButton('Milk, Whole')).toBeOnTheScreen();
  });
});

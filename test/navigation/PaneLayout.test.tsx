import { screen } from '@testing-library/react-native';
import { buildItems } from '../support/factories';
import { renderApp, resizeWindow } from '../support/renderApp';
import {
  getHeading,
  getListGroups,
  getQuickAddField,
  queryHeading,
} from '../support/screenQueries';
import {
  openItem,
  openNearby,
  pressButton,
  typeLine,
  typeText,
} from '../support/userActions';

const OVERVIEW_TITLE = 'Planning a trip?';

const renderWideApp = async () => {
  const services = await renderApp(buildItems('Milk', 'Eggs'));
  await resizeWindow(1024);
  return services;
};

test('a second pane appears at a width of 700 pt', async () => {
  await renderApp();

  await resizeWindow(699);
  expect(queryHeading(OVERVIEW_TITLE)).toBeNull();

  await resizeWindow(700);
  expect(getHeading(OVERVIEW_TITLE)).toBeOnTheScreen();
  expect(getQuickAddField()).toBeOnTheScreen();
});

describe('with two panes', () => {
  test('another row replaces the item beside the List', async () => {
    await renderWideApp();
    await openItem('Milk');

    await openItem('Eggs');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eggs');
    expect(getListGroups()).toEqual({ Grocery: ['Milk', 'Eggs'] });
  });

  test('another row asks before it discards unsaved changes', async () => {
    await renderWideApp();
    await openItem('Milk');
    await typeText('Note', 'Whole');

    await openItem('Eggs');
    await pressButton('Discard');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eggs');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('a category in the overview opens without asking for location', async () => {
    const { locationProvider } = await renderWideApp();

    await pressButton('Grocery, 2 items');

    expect(screen.getByText('Chosen by you')).toBeOnTheScreen();
    expect(locationProvider.accessRequestCount).toBe(0);
  });
});

describe('a resize', () => {
  test('keeps the text in the quick-add field', async () => {
    await renderApp();
    await typeLine('milk, eg');

    await resizeWindow(844, 390);

    expect(getQuickAddField()).toHaveDisplayValue('milk, eg');
  });

  test('keeps the open item and its unsaved text', async () => {
    await renderWideApp();
    await openItem('Milk');
    await typeText('Note', 'Whole');

    await resizeWindow(390);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Whole');
  });

  test('keeps the nearby screen without a new detection', async () => {
    const { locationProvider } = await renderApp();
    await openNearby();

    await resizeWindow(1024);

    expect(getHeading('No shop recognised nearby')).toBeOnTheScreen();
    expect(locationProvider.accessRequestCount).toBe(1);
  });
});

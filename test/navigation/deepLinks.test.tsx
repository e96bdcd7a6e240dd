import { buildItems, buildStore, readStoredItems } from '../support/factories';
import type { FakeServices } from '../support/fakeServices';
import { renderApp, runExternalEvent } from '../support/renderApp';
import {
  getHeading,
  getListGroups,
  getQuickAddField,
} from '../support/screenQueries';
import {
  openItem,
  openNearby,
  openSettings,
  pressButton,
  typeLine,
  typeText,
} from '../support/userActions';

const openLink = ({ system }: FakeServices, url: string) =>
  runExternalEvent(() => system.openLink(url));

describe('hereabouts://here', () => {
  test.each(['hereabouts://here', 'HEREABOUTS://here/?source=siri'])(
    'detects the store when opened as %s',
    async url => {
      const services = await renderApp();
      services.placeFinder.stores = [buildStore()];

      await openLink(services, url);

      expect(getHeading('Corner Market')).toBeOnTheScreen();
    },
  );

  test('replaces an open nearby screen, and the display stays awake', async () => {
    const services = await renderApp(buildItems('Milk'));
    await openNearby();

    await openLink(services, 'hereabouts://here');
    expect(services.system.isKeptAwake).toBe(true);

    await pressButton('Back');
    expect(getListGroups()).toEqual({ Grocery: ['Milk'] });
  });

  test('asks before it discards unsaved changes', async () => {
    const services = await renderApp(buildItems('Milk'));
    await openItem('Milk');
    await typeText('Note', 'Whole');

    await openLink(services, 'hereabouts://here');
    await pressButton('Discard');

    expect(getHeading('No shop recognised nearby')).toBeOnTheScreen();
  });
});

describe('hereabouts://add', () => {
  test('returns to the List and keeps the typed text', async () => {
    const services = await renderApp();
    await typeLine('milk');
    await openSettings();

    await openLink(services, 'hereabouts://add');

    expect(getQuickAddField()).toHaveDisplayValue('milk');
  });

  test('appends its text to the field and adds nothing', async () => {
    const services = await renderApp();
    await typeLine('milk');

    await openLink(
      services,
      'hereabouts://add?text=p%C3%A2t%C3%A9%20%26%20jam',
    );

    expect(getQuickAddField()).toHaveDisplayValue('milk, pâté & jam');
    expect(readStoredItems(services.storage)).toEqual([]);
  });

  test('accepts text with an unescaped percent sign', async () => {
    const services = await renderApp();

    await openLink(services, 'hereabouts://add?text=2% milk');

    expect(getQuickAddField()).toHaveDisplayValue('2% milk');
  });
});

test.each([
  'hereabouts://',
  'hereabouts://unknown/path',
  'hereabouts://%E0%A4%A',
  'otherapp://here',
])('%s leaves the open screen in place', async url => {
  const services = await renderApp();
  await openSettings();

  await openLink(services, url);

  expect(getHeading('Settings')).toBeOnTheScreen();
});

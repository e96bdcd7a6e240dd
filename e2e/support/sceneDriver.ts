import type { Page } from '@playwright/test';
import type { Scenario } from '../../dev/preview/scenario';
import type { Category } from '../../src/domain/category';
import { de } from '../../src/i18n/locales/de';
import { en, type Translation } from '../../src/i18n/locales/en';
import { changeScenario, openDevice } from './device';

const TRANSLATIONS = { en, de };

/** Sample item names, so that each language shows a list that its users would write. */
const SAMPLE_NAMES = {
  en: {
    milk: 'Oat milk',
    avocados: 'Avocados',
    eggs: 'Eggs',
    batteries: 'AA batteries',
    ibuprofen: 'Ibuprofen',
    plasters: 'Plasters',
    sunscreen: 'Sunscreen',
    screws: 'Wood screws',
    stamps: 'Stamps',
    bread: 'Sourdough',
    lemons: 'Lemons',
    unknown: 'Zorbplex',
    long: 'Extra-strong waterproof exterior wood glue for the garden bench',
    note: 'Ripe, for tonight',
    prefix: 'ch',
  },
  de: {
    milk: 'Hafermilch',
    avocados: 'Avocados',
    eggs: 'Eier',
    batteries: 'AA Batterien',
    ibuprofen: 'Ibuprofen',
    plasters: 'Pflaster',
    sunscreen: 'Sonnencreme',
    screws: 'Holzschrauben',
    stamps: 'Briefmarken',
    bread: 'Sauerteigbrot',
    lemons: 'Zitronen',
    unknown: 'Zorbplex',
    long: 'Wasserfester Holzleim für die Gartenbank in extrastarker Ausführung',
    note: 'Reif, für heute Abend',
    prefix: 'to',
  },
};

export type SceneLanguage = keyof typeof TRANSLATIONS;

export interface SceneDriver {
  page: Page;
  text: Translation;
  names: (typeof SAMPLE_NAMES)['en'];
  addItems(line: string): Promise<void>;
  /** Runs an action of the list on the named items, without its toast. */
  changeItems(action: 'check' | 'delete', names: string[]): Promise<void>;
  editItem(
    name: string,
    edit: { note?: string; categories?: Category[] },
  ): Promise<void>;
  changeScenario(changes: Partial<Scenario>): Promise<void>;
  /** Clicks the first control whose accessible name starts with `name`. */
  press(name: string, role?: 'button' | 'radio'): Promise<void>;
}

export interface Scene {
  name: string;
  scenario?: Partial<Scenario>;
  arrange?(driver: SceneDriver): Promise<unknown>;
}

const escapeRegExp = (text: string) =>
  text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

const createDriver = (page: Page, language: SceneLanguage): SceneDriver => ({
  page,
  text: TRANSLATIONS[language],
  names: SAMPLE_NAMES[language],
  addItems: line =>
    page.evaluate(async text => {
      const { list, listView } = await window.device.loadRuntime();
      list.addItems(text);
      listView.getState().setEditing(false);
    }, line),
  changeItems: (...parameters) =>
    page.evaluate(async ([action, names]) => {
      const { list, records } = await window.device.loadRuntime();
      for (const { id, name } of records.getState().items.values()) {
        if (names.includes(name)) {
          action === 'check' ? list.checkItem(id) : list.deleteItems([id]);
        }
      }
    }, parameters),
  editItem: (...parameters) =>
    page.evaluate(async ([name, edit]) => {
      const { list, records } = await window.device.loadRuntime();
      const items = [...records.getState().items.values()];
      const {
        id,
        quantity = '',
        categories,
      } = items.find(item => item.name === name)!;
      list.editItem(id, { name, quantity, categories, note: '', ...edit });
    }, parameters),
  changeScenario: changes => changeScenario(page, changes),
  press: (name, role = 'button') =>
    page
      .getByRole(role, { name: new RegExp(`^${escapeRegExp(name)}`) })
      .first()
      .click(),
});

/** Brings a new device into the state that `scene` describes. */
export const openScene = async (
  page: Page,
  scene: Scene,
  language: SceneLanguage,
  textScale: Scenario['textScale'],
) => {
  await openDevice(page, {
    stores: 'pharmacy',
    syncServer: 'fake',
    deviceLanguage: language,
    textScale,
    ...scene.scenario,
  });
  await scene.arrange?.(createDriver(page, language));
  await page.evaluate(() => document.fonts.ready);
};

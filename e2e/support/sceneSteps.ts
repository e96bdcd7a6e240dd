import { expect } from '@playwright/test';
import type { Scenario } from '../../dev/preview/scenario';
import { generatePairingCode } from '../../src/services/sync/pairingCode';
import { openLink, startDrag } from './device';
import type { Scene, SceneDriver } from './sceneDriver';

type Step = (driver: SceneDriver) => Promise<unknown>;

export const defineScene = (
  name: string,
  scenario: Partial<Scenario>,
  ...steps: Step[]
): Scene => ({
  name,
  scenario,
  arrange: async driver => {
    for (const step of steps) {
      await step(driver);
    }
  },
});

export const addSampleList: Step = async ({ addItems, editItem, names: n }) => {
  await addItems(
    `2 ${n.milk}, ${n.avocados}, ${n.eggs}, ${n.ibuprofen}, 8 ${n.batteries}, ${n.plasters}, ${n.sunscreen}, ${n.screws}, ${n.stamps}`,
  );
  await editItem(n.avocados, { note: n.note });
};
export const addShortList: Step = ({ addItems, names: n }) =>
  addItems(`${n.screws}, ${n.stamps}`);
export const addUnknownItem: Step = ({ addItems, names }) =>
  addItems(names.unknown);
export const addPurchases: Step = async ({
  addItems,
  changeItems,
  names: n,
}) => {
  await addItems(`${n.bread}, ${n.lemons}`);
  await changeItems('check', [n.bread, n.lemons]);
};
export const addItem =
  (key: keyof SceneDriver['names']): Step =>
  ({ addItems, names }) =>
    addItems(names[key]);
export const openItem =
  (key: keyof SceneDriver['names']): Step =>
  ({ page, press, names, text }) =>
    // A click misses if the row starts to slide between the press and the release.
    expect(async () => {
      await press(names[key]);
      await page.getByText(text.item.categories).waitFor({ timeout: 5000 });
    }).toPass();
export const setScenario =
  (changes: Partial<Scenario>): Step =>
  driver =>
    driver.changeScenario(changes);
export const press =
  (getName: (text: SceneDriver['text']) => string, role?: 'radio'): Step =>
  driver =>
    driver.press(getName(driver.text), role);
export const fill =
  (
    getLabel: (text: SceneDriver['text']) => string,
    getValue: (names: SceneDriver['names']) => string,
  ): Step =>
  ({ page, text, names }) =>
    page
      .getByRole('textbox', { name: getLabel(text), exact: true })
      .fill(getValue(names));
export const pressEnter: Step = ({ page }) => page.keyboard.press('Enter');
export const waitForText =
  (getText: (text: SceneDriver['text']) => string): Step =>
  ({ page, text }) =>
    page.getByText(getText(text)).first().waitFor({ timeout: 20_000 });
export const startSwipe =
  (deltaX: number): Step =>
  ({ page, names }) =>
    startDrag(page.getByRole('button', { name: names.screws }), deltaX);

export const openNearby = press(text => text.nearby.title);
export const openSettings = press(text => text.settings.title);
export const openLinkDevice = press(text => text.link.title);
export const openCorrections = press(text => text.corrections.title);
export const openPairingLink: Step = ({ page }) =>
  openLink(page, `hereabouts://link?code=${generatePairingCode()}`);
export const checkInStore =
  (key: keyof SceneDriver['names']): Step =>
  async ({ page, names, text }) => {
    await page.getByText(text.nearby.otherStores).waitFor();
    await page.getByRole('checkbox', { name: names[key] }).last().click();
  };
export const addCorrections: Step = async ({
  addItems,
  editItem,
  names: n,
}) => {
  await addItems(`${n.unknown}, ${n.stamps}`);
  await editItem(n.unknown, { categories: ['hardware'] });
  await editItem(n.stamps, { categories: ['post_office', 'grocery'] });
};
export const switchAccount: Step[] = [
  addShortList,
  waitForText(text => text.sync.short.synced),
  setScenario({ cloudAccount: 'someoneElse' }),
];
export const fillName = (
  getValue: (names: SceneDriver['names']) => string,
): Step[] => [
  addShortList,
  openItem('screws'),
  fill(text => text.item.name, getValue),
];

// Every screen and state. The screenshots and the accessibility tests both run through these.
import type { Scenario } from '../../dev/preview/scenario';
import { generatePairingCode } from '../../src/services/sync/pairingCode';
import { openLink, startDrag } from './device';
import type { Scene, SceneDriver } from './sceneDriver';

type Step = (driver: SceneDriver) => Promise<unknown>;

const defineScene = (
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

const addSampleList: Step = async ({ addItems, editItem, names: n }) => {
  await addItems(
    `2 ${n.milk}, ${n.avocados}, ${n.eggs}, ${n.ibuprofen}, 8 ${n.batteries}, ${n.plasters}, ${n.sunscreen}, ${n.screws}, ${n.stamps}`,
  );
  await editItem(n.avocados, { note: n.note });
};
const addShortList: Step = ({ addItems, names: n }) =>
  addItems(`${n.screws}, ${n.stamps}`);
const addUnknownItem: Step = ({ addItems, names }) => addItems(names.unknown);
const addPurchases: Step = async ({ addItems, changeItems, names: n }) => {
  await addItems(`${n.bread}, ${n.lemons}`);
  await changeItems('check', [n.bread, n.lemons]);
};
const addItem =
  (key: keyof SceneDriver['names']): Step =>
  ({ addItems, names }) =>
    addItems(names[key]);
const openItem =
  (key: keyof SceneDriver['names']): Step =>
  ({ press, names }) =>
    press(names[key]);
const setScenario =
  (changes: Partial<Scenario>): Step =>
  driver =>
    driver.changeScenario(changes);
const press =
  (getName: (text: SceneDriver['text']) => string, role?: 'radio'): Step =>
  driver =>
    driver.press(getName(driver.text), role);
const fill =
  (
    getLabel: (text: SceneDriver['text']) => string,
    getValue: (names: SceneDriver['names']) => string,
  ): Step =>
  ({ page, text, names }) =>
    page
      .getByRole('textbox', { name: getLabel(text), exact: true })
      .fill(getValue(names));
const pressEnter: Step = ({ page }) => page.keyboard.press('Enter');
const waitForText =
  (getText: (text: SceneDriver['text']) => string): Step =>
  ({ page, text }) =>
    page.getByText(getText(text)).first().waitFor({ timeout: 20_000 });
const startSwipe =
  (deltaX: number): Step =>
  ({ page, names }) =>
    startDrag(page.getByRole('button', { name: names.screws }), deltaX);

const openNearby = press(text => text.nearby.title);
const openSettings = press(text => text.settings.title);
const openLinkDevice = press(text => text.link.title);
const openCorrections = press(text => text.corrections.title);
const openPairingLink: Step = ({ page }) =>
  openLink(page, `hereabouts://link?code=${generatePairingCode()}`);
const checkInStore =
  (key: keyof SceneDriver['names']): Step =>
  async ({ page, names, text }) => {
    await page.getByText(text.nearby.otherStores).waitFor();
    await page.getByRole('checkbox', { name: names[key] }).last().click();
  };
const addCorrections: Step = async ({ addItems, editItem, names: n }) => {
  await addItems(`${n.unknown}, ${n.stamps}`);
  await editItem(n.unknown, { categories: ['hardware'] });
  await editItem(n.stamps, { categories: ['post_office', 'grocery'] });
};
const switchAccount: Step[] = [
  addShortList,
  waitForText(text => text.sync.short.synced),
  setScenario({ cloudAccount: 'someoneElse' }),
];
const fillName = (
  getValue: (names: SceneDriver['names']) => string,
): Step[] => [
  addShortList,
  openItem('screws'),
  fill(text => text.item.name, getValue),
];

const LIST_SCENES = [
  defineScene('list-empty', {}),
  defineScene('list-grouped', {}, addSampleList),
  defineScene(
    'list-added',
    {},
    addShortList,
    fill(
      text => text.list.fieldLabel,
      n => `${n.eggs}, ${n.stamps}, ${n.long}`,
    ),
    pressEnter,
  ),
  defineScene(
    'list-suggestions',
    {},
    addSampleList,
    fill(
      text => text.list.fieldLabel,
      n => `${n.lemons}, ${n.prefix}`,
    ),
  ),
  defineScene(
    'list-recent-suggestions',
    {},
    addShortList,
    addPurchases,
    ({ page }) => page.getByRole('textbox').blur(),
    ({ page }) => page.getByRole('textbox').focus(),
  ),
  defineScene(
    'list-awaiting-ai',
    { ai: 'hangs' },
    addUnknownItem,
    addItem('eggs'),
  ),
  defineScene(
    'list-purchased',
    {},
    addShortList,
    addPurchases,
    setScenario({ clockHours: 43 }),
  ),
  defineScene('list-all-purchased', {}, addPurchases),
  defineScene('list-swipe-check', {}, addShortList, startSwipe(130)),
  defineScene('list-swipe-delete', {}, addShortList, startSwipe(-130)),
  defineScene('list-undo', {}, addShortList, startSwipe(-130), ({ page }) =>
    page.mouse.up(),
  ),
  defineScene('list-changes-waiting', { network: 'offline' }, addShortList),
  defineScene('list-local-only', { cloudAccount: 'signedOut' }, addShortList),
  defineScene('list-account-changed', {}, ...switchAccount),
  defineScene('list-storage-error', { fault: 'storageWrite' }, addShortList),
  defineScene(
    'list-unreadable-item',
    {},
    addShortList,
    async ({ page }) => {
      await page.evaluate(() =>
        window.device.fakes.storage.setMany({ 'record:item:1': '{' }),
      );
      await page.reload();
    },
    waitForText(text => text.notice.unreadableBody),
  ),
];

const ITEM_SCENES = [
  defineScene(
    'item-dictionary',
    {},
    ({ addItems, names }) => addItems(`8 ${names.batteries}`),
    openItem('batteries'),
  ),
  defineScene('item-user', {}, addCorrections, openItem('unknown')),
  defineScene('item-unsorted', {}, addUnknownItem, openItem('unknown')),
  defineScene(
    'item-ai',
    { ai: 'answers' },
    addUnknownItem,
    openItem('unknown'),
    waitForText(text => text.item.source.ai),
  ),
  defineScene('item-name-empty', {}, ...fillName(() => '')),
  defineScene(
    'item-name-too-long',
    {},
    ...fillName(n => `${n.long} ${n.long}`),
  ),
  defineScene('item-name-duplicate', {}, ...fillName(n => n.stamps)),
  defineScene(
    'item-unsaved-changes',
    {},
    ...fillName(n => n.eggs),
    press(text => text.common.back),
  ),
  defineScene(
    'item-deleted-elsewhere',
    {},
    addShortList,
    openItem('screws'),
    ({ changeItems, names }) => changeItems('delete', [names.screws]),
  ),
];

const NEARBY_SCENES = [
  defineScene(
    'nearby-locating',
    { lookup: 'hangs' },
    addSampleList,
    openNearby,
  ),
  defineScene(
    'nearby-found',
    {},
    addSampleList,
    addUnknownItem,
    openNearby,
    checkInStore('plasters'),
  ),
  defineScene(
    'nearby-another-kind',
    {},
    addSampleList,
    openNearby,
    press(text => text.nearby.anotherKind),
  ),
  defineScene(
    'nearby-rough',
    { accuracyM: 200, stores: 'grocery' },
    addSampleList,
    openNearby,
  ),
  defineScene('nearby-nothing', {}, addShortList, openNearby),
  defineScene(
    'nearby-unnamed-store',
    { stores: 'unnamedBank' },
    addShortList,
    openNearby,
  ),
  defineScene(
    'nearby-all-done',
    {},
    addItem('ibuprofen'),
    openNearby,
    checkInStore('ibuprofen'),
  ),
  defineScene('nearby-no-shop', { stores: 'none' }, addSampleList, openNearby),
  defineScene(
    'nearby-denied',
    { permission: 'denied' },
    addSampleList,
    openNearby,
  ),
  defineScene(
    'nearby-services-off',
    { permission: 'servicesOff' },
    addSampleList,
    openNearby,
  ),
  defineScene(
    'nearby-offline',
    { network: 'offline' },
    addSampleList,
    openNearby,
  ),
  defineScene(
    'nearby-lookup-failed',
    { lookup: 'fails' },
    addSampleList,
    openNearby,
  ),
  defineScene(
    'nearby-timeout',
    { lookup: 'hangs' },
    addSampleList,
    openNearby,
    waitForText(text => text.nearby.failure.timeout.title),
  ),
  defineScene(
    'nearby-manual',
    { network: 'offline' },
    addSampleList,
    addItem('long'),
    openNearby,
    press(text => text.category.hardware),
  ),
];

const SETTINGS_SCENES = [
  defineScene(
    'settings-synced',
    { ai: 'answers' },
    addCorrections,
    openSettings,
  ),
  defineScene(
    'settings-syncing',
    { syncServer: 'timeout' },
    addShortList,
    openSettings,
  ),
  defineScene(
    'settings-offline',
    { network: 'offline' },
    addShortList,
    openSettings,
  ),
  defineScene(
    'settings-server-error',
    { syncServer: 500 },
    addShortList,
    openSettings,
  ),
  defineScene('settings-refused', { syncServer: 403 }, openSettings),
  defineScene(
    'settings-signed-out',
    { cloudAccount: 'signedOut' },
    openSettings,
  ),
  defineScene(
    'language',
    {},
    openSettings,
    press(text => text.language.title),
  ),
  defineScene('corrections-empty', {}, openSettings, openCorrections),
  defineScene(
    'corrections-list',
    {},
    addCorrections,
    openSettings,
    openCorrections,
  ),
  defineScene(
    'corrections-reset',
    {},
    addCorrections,
    openSettings,
    openCorrections,
    press(text => text.corrections.reset),
  ),
  defineScene(
    'deleted-empty',
    {},
    openSettings,
    press(text => text.deleted.title),
  ),
  defineScene(
    'deleted-list',
    {},
    addShortList,
    addPurchases,
    ({ changeItems, names }) => changeItems('delete', [names.screws]),
    setScenario({ clockHours: 49 }),
    openSettings,
    press(text => text.deleted.title),
  ),
  defineScene(
    'privacy',
    {},
    openSettings,
    press(text => text.privacy.title),
  ),
];

const LINK_SCENES = [
  defineScene('link-show-code', {}, openSettings, openLinkDevice),
  defineScene('link-no-code', { cloudAccount: 'signedOut' }, openLinkDevice),
  defineScene(
    'link-enter-code',
    {},
    openSettings,
    openLinkDevice,
    press(text => text.link.enterTab, 'radio'),
  ),
  defineScene('link-invalid-code', {}, ({ page }) =>
    openLink(page, 'hereabouts://link?code=ABCD-1234'),
  ),
  defineScene('link-confirm', {}, openPairingLink),
  defineScene(
    'link-linked',
    {},
    openPairingLink,
    press(text => text.link.confirm),
  ),
  defineScene(
    'link-unlink',
    {},
    openSettings,
    openLinkDevice,
    press(text => text.link.unlink),
  ),
  defineScene(
    'link-account-changed',
    {},
    ...switchAccount,
    press(text => text.notice.choose),
  ),
];

const CRASH_SCENES = [
  defineScene('crash', { fault: 'nearbyCrash' }, openNearby),
  defineScene('crash-storage-unreadable', { fault: 'storageRead' }),
];

export const SCENES = [
  ...LIST_SCENES,
  ...ITEM_SCENES,
  ...NEARBY_SCENES,
  ...SETTINGS_SCENES,
  ...LINK_SCENES,
  ...CRASH_SCENES,
];

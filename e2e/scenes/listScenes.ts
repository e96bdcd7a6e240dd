import {
  addItem,
  addPurchases,
  addSampleList,
  addShortList,
  addUnknownItem,
  defineScene,
  fill,
  pressEnter,
  setScenario,
  startSwipe,
  switchAccount,
  waitForText,
} from '../support/sceneSteps';

export const LIST_SCENES = [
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

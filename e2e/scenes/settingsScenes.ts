import { openLink } from '../support/device';
import {
  addCorrections,
  addPurchases,
  addShortList,
  defineScene,
  openCorrections,
  openLinkDevice,
  openPairingLink,
  openSettings,
  press,
  setScenario,
  switchAccount,
} from '../support/sceneSteps';

export const SETTINGS_SCENES = [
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

export const LINK_SCENES = [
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

import {
  addCorrections,
  addShortList,
  addUnknownItem,
  defineScene,
  fillName,
  openItem,
  press,
  waitForText,
} from '../support/sceneSteps';

export const ITEM_SCENES = [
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

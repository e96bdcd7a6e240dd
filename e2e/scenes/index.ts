import { CRASH_SCENES } from './crashScenes';
import { ITEM_SCENES } from './itemScenes';
import { LIST_SCENES } from './listScenes';
import { NEARBY_SCENES } from './nearbyScenes';
import { LINK_SCENES, SETTINGS_SCENES } from './settingsScenes';

/** Every screen and state. The screenshots and the accessibility tests both run through these. */
export const SCENES = [
  ...LIST_SCENES,
  ...ITEM_SCENES,
  ...NEARBY_SCENES,
  ...SETTINGS_SCENES,
  ...LINK_SCENES,
  ...CRASH_SCENES,
];

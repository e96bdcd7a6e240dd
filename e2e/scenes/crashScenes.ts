import { defineScene, openNearby } from '../support/sceneSteps';

export const CRASH_SCENES = [
  defineScene('crash', { fault: 'nearbyCrash' }, openNearby),
  defineScene('crash-storage-unreadable', { fault: 'storageRead' }),
];

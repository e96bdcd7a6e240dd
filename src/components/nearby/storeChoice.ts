import type { TFunction } from 'i18next';
import type { StoreCategory } from '../../domain/category';
import type { DetectedStore } from '../../services/places/places.types';

/** A detected store, or only a category that the user picked. */
export type StoreChoice = DetectedStore | { category: StoreCategory };

export const isDetectedStore = (choice: StoreChoice): choice is DetectedStore =>
  'distanceM' in choice;

/** Returns the store's name. A store that is mapped without one goes by its category. */
export const getStoreName = (choice: StoreChoice, t: TFunction): string =>
  (isDetectedStore(choice) && choice.name) || t(`category.${choice.category}`);

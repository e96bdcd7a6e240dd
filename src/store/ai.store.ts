import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CATEGORIES, type Category } from '../domain/category';
import type { Item } from '../domain/records';
import { stampAutomaticChange } from '../domain/timestamps';
import type { Categorizer } from '../services/categorization/categorizer';
import type { Unsubscribe } from '../services/core/appServices';
import type { RecordRepository } from '../services/core/recordRepository.service';
import { runWithTimeout } from '../utils/runWithTimeout';
import type { SettingsStore } from './settings.store';

const AI_TIMEOUT_MS = 15_000;

const answerSchema = z.array(z.enum(CATEGORIES)).min(1);

export interface AiState {
  /** Items that are queued for the model or being categorized by it. */
  queuedItemIds: string[];
  /** Categorizes unknown items, one at a time, until the returned function is called. */
  start(): Unsubscribe;
}

export type AiStore = StoreApi<AiState>;

interface AiDependencies {
  categorizer: Categorizer;
  records: RecordRepository;
  settings: SettingsStore;
  deviceId: string;
}

/** Returns undefined if the model fails, times out or answers outside `CATEGORIES`. */
const requestCategories = async (
  categorizer: Categorizer,
  name: string,
): Promise<Category[] | undefined> => {
  try {
    const answer = answerSchema.parse(
      await runWithTimeout(
        () => categorizer.categorizeName(name),
        AI_TIMEOUT_MS,
      ),
    );
    const stores = [...new Set(answer)].filter(value => value !== 'other');
    return stores.length > 0 ? stores : ['other'];
  } catch {
    return undefined;
  }
};

export const createAiStore = ({
  categorizer,
  records,
  settings,
  deviceId,
}: AiDependencies): AiStore =>
  createStore<AiState>((set, get) => {
    const attemptedItemIds = new Set<string>();
    let isRunning = false;

    const findQueuedItems = (): Item[] => {
      const items = [...records.getState().items.values()].filter(
        ({ id, status, catSource }) =>
          catSource === 'none' &&
          status === 'open' &&
          !attemptedItemIds.has(id),
      );
      const isEnabled = settings.getState().aiEnabled;
      return items.length > 0 && isEnabled && categorizer.isAvailable()
        ? items
        : [];
    };

    const categorizeItem = async ({ id, name }: Item): Promise<void> => {
      const categories = await requestCategories(categorizer, name);
      attemptedItemIds.add(id);
      // The item is read again, because the user may have edited it meanwhile.
      const item = records.getState().items.get(id);
      if (categories && item?.catSource === 'none') {
        const result: Item = { ...item, categories, catSource: 'ai' };
        records
          .getState()
          .saveRecords([stampAutomaticChange(result, deviceId)], {
            isPending: true,
          });
      }
    };

    const processQueue = async (): Promise<void> => {
      const items = findQueuedItems();
      if (items.length > 0 || get().queuedItemIds.length > 0) {
        set({ queuedItemIds: items.map(item => item.id) });
      }
      if (items.length > 0 && !isRunning) {
        isRunning = true;
        await categorizeItem(items[0]);
        isRunning = false;
        processQueue();
      }
    };

    return {
      queuedItemIds: [],
      start: () => {
        const subscriptions = [
          records.subscribe(processQueue),
          settings.subscribe(processQueue),
        ];
        processQueue();
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      },
    };
  });

import { waitForDelay } from '../../dev/fakes/waitForDelay';
import type { Categorizer } from '../../src/services/categorization/categorizer';

export interface FakeCategorizer extends Categorizer {
  isSupported: boolean;
  answer: unknown;
  delayMs: number;
  requestedNames: string[];
}

export const createFakeCategorizer = (): FakeCategorizer => {
  const categorizer: FakeCategorizer = {
    isSupported: false,
    answer: ['hardware'],
    delayMs: 0,
    requestedNames: [],
    isAvailable: () => categorizer.isSupported,
    categorizeName: async name => {
      categorizer.requestedNames.push(name);
      await waitForDelay(categorizer.delayMs);
      return categorizer.answer;
    },
  };
  return categorizer;
};

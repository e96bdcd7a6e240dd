import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { AdditionResult } from '../domain/addItems';
import {
  MAX_INPUT_LENGTH,
  MAX_ITEMS_PER_LINE,
  MAX_NAME_LENGTH,
} from '../domain/parsing/limits';
import { showToast } from '../utils/showToast';
import { useRuntime } from './useRuntime';

const describeAddition = (result: AdditionResult, t: TFunction): string => {
  if (result.isInputTooLong) {
    return t('toast.inputTooLong', { limit: MAX_INPUT_LENGTH });
  }
  const parts = [
    { key: 'added', count: result.addedItems.length },
    { key: 'updated', count: result.updatedItems.length },
    { key: 'duplicates', count: result.duplicateCount },
    {
      key: 'tooLong',
      count: result.tooLongParts.length,
      limit: MAX_NAME_LENGTH,
    },
    {
      key: 'overflow',
      count: result.overflowParts.length,
      limit: MAX_ITEMS_PER_LINE,
    },
  ] as const;
  const summary = parts
    .filter(({ count }) => count > 0)
    .map(({ key, ...values }) => t(`toast.${key}`, values))
    .join(' · ');
  return summary || t('toast.nothingToAdd');
};

/** Returns a function that adds a line to the list. Parts that were refused stay in the field. */
export const useQuickAdd = (): ((text: string) => void) => {
  const { list, listView } = useRuntime();
  const { t } = useTranslation();
  return text => {
    if (text.trim() === '') {
      return;
    }
    const result = list.addItems(text);
    const { setDraftText, highlightItem } = listView.getState();
    setDraftText(
      result.isInputTooLong
        ? text
        : [...result.tooLongParts, ...result.overflowParts].join(', '),
    );
    highlightItem(
      [...result.addedItems, ...result.updatedItems][0]?.id ?? null,
    );
    showToast({ message: describeAddition(result, t) });
  };
};

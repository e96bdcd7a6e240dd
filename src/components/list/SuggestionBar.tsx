import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  applySuggestion,
  suggestNames,
} from '../../domain/categorization/suggestNames';
import { getPastItems, indexItemsByName } from '../../domain/itemQueries';
import type { Item } from '../../domain/records';
import { useQuickAdd } from '../../hooks/useQuickAdd';
import { useRuntime } from '../../hooks/useRuntime';
import { ChipRow } from '../shared/ChipRow';
import { SuggestionChip } from './SuggestionChip';

const MAX_SUGGESTIONS = 5;
const MAX_RECENT_ITEMS = 10;

interface SuggestionBarProps {
  items: Item[];
}

interface SuggestionsProps extends SuggestionBarProps {
  text: string;
}

const Suggestions = memo(
  ({ items, text }: SuggestionsProps): ReactElement | null => {
    const { listView, getActiveDictionary } = useRuntime();
    const addLine = useQuickAdd();
    const history = useMemo(
      () => ({
        recentItems: getPastItems(items),
        excludedNormNames: new Set(indexItemsByName(items, 'open').keys()),
      }),
      [items],
    );

    // An empty field needs no dictionary, so the first frame does not wait for one.
    const suggestions =
      text.trim() === ''
        ? history.recentItems
            .filter(
              ({ purchasedAt, normName }) =>
                purchasedAt !== null &&
                !history.excludedNormNames.has(normName),
            )
            .slice(0, MAX_RECENT_ITEMS)
        : suggestNames(text, {
            ...history,
            dictionary: getActiveDictionary(),
            limit: MAX_SUGGESTIONS,
          });

    if (suggestions.length === 0) {
      return null;
    }
    return (
      <ChipRow>
        {/* Keyed by index, so that a keystroke updates the chips and does not remount them. */}
        {suggestions.map(({ name, emoji }, index) => (
          <SuggestionChip
            key={index}
            name={name}
            emoji={emoji}
            onPress={() =>
              addLine(applySuggestion(listView.getState().draftText, name))
            }
          />
        ))}
      </ChipRow>
    );
  },
);

/** Completions for the text being typed, or recent purchases while the field is empty. One tap adds. */
export const SuggestionBar = ({
  items,
}: SuggestionBarProps): ReactElement | null => {
  const { listView } = useRuntime();
  const isEditing = useStore(listView, state => state.isEditing);
  const text = useDeferredValue(useStore(listView, state => state.draftText));
  return isEditing ? <Suggestions items={items} text={text} /> : null;
};

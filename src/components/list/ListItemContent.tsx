import {
  useDeferredValue,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useItem } from '../../hooks/useItem';
import { ItemCheckbox } from './ItemCheckbox';
import { ItemSummary } from './ItemSummary';

interface ListItemContentProps extends Omit<
  ComponentProps<typeof ItemSummary>,
  'item'
> {
  itemId: string;
}

/** After a check, the ring renders in the frame of the tap and the text follows. */
export const ListItemContent = ({
  itemId,
  ...summaryProps
}: ListItemContentProps): ReactElement | null => {
  const item = useItem(itemId);
  const deferredItem = useDeferredValue(item);
  if (!item) {
    return null;
  }
  return (
    <>
      {/* A recycled cell must not show its previous item. */}
      <ItemSummary
        {...summaryProps}
        item={deferredItem?.id === itemId ? deferredItem : item}
      />
      <ItemCheckbox
        name={item.name}
        group={summaryProps.group}
        isChecked={item.purchasedAt !== null}
        onToggle={summaryProps.actions.right.onTrigger}
      />
    </>
  );
};

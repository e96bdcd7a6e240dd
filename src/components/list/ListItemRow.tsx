import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListGroup } from '../../domain/listRows';
import { useColors } from '../../hooks/useColors';
import { useItemActions } from '../../hooks/useItemActions';
import { CardSegment, type SegmentPosition } from '../shared/CardSegment';
import { ListItemContent } from './ListItemContent';
import { SwipeableRow, type SwipeActions } from './SwipeableRow';

interface ListItemRowProps extends SegmentPosition {
  itemId: string;
  group: ListGroup;
  /** Shown in place of the note. */
  detail?: string;
  onOpen: (itemId: string) => void;
}

/** The frame and the swipes of a row. Only its content renders when the item changes. */
export const ListItemRow = memo(
  ({ isFirst, isLast, ...contentProps }: ListItemRowProps): ReactElement => {
    const colors = useColors();
    const { t } = useTranslation();
    const { toggleItem, deleteItem } = useItemActions(contentProps.itemId);
    const isPurchased = contentProps.group === 'purchased';
    const actions: SwipeActions = {
      right: {
        text: t(isPurchased ? 'list.uncheck' : 'list.check'),
        icon: isPurchased ? Undo : Check,
        color: (isPurchased ? colors.neutral : colors.success).color,
        onTrigger: toggleItem,
      },
      left: {
        text: t('common.delete'),
        icon: Trash,
        color: colors.danger.color,
        onTrigger: deleteItem,
      },
    };
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <SwipeableRow actions={actions}>
          <ListItemContent {...contentProps} actions={actions} />
        </SwipeableRow>
      </CardSegment>
    );
  },
);

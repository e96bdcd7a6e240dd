import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getExpiryTime } from '../../domain/expireItems';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useItem } from '../../hooks/useItem';
import { formatTimeUntil } from '../../i18n/formatRelativeTime';
import { ListItemRow } from './ListItemRow';

/** A list row that shows the time left until the item clears itself. */
export const PurchasedItemRow = (
  props: ComponentProps<typeof ListItemRow>,
): ReactElement => {
  const { t, i18n } = useTranslation();
  const currentTime = useCurrentTime();
  const purchasedAt = useItem(props.itemId)?.purchasedAt;
  const detail = purchasedAt
    ? t('list.clearsIn', {
        time: formatTimeUntil(getExpiryTime(purchasedAt), currentTime, i18n),
      })
    : undefined;
  return <ListItemRow {...props} detail={detail} />;
};

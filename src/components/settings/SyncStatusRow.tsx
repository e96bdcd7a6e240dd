import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { formatTimeSince } from '../../i18n/formatRelativeTime';
import { SYNC_ICONS } from '../../theme/syncIcons';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { Badge } from '../shared/Badge';
import { IconTile } from '../shared/IconTile';
import { RowContent } from '../shared/RowContent';
import { RowPressable } from '../shared/RowPressable';

export const SyncStatusRow = (): ReactElement => {
  const colors = useColors();
  const { t, i18n } = useTranslation();
  const currentTime = useCurrentTime();
  const { status, problem, pendingChanges, lastSyncAt, syncNow } = useStore(
    useRuntime().sync,
  );

  const title = t(`sync.title.${status}`);
  const detailLines = [
    problem && t(`sync.problem.${problem}`),
    pendingChanges > 0 &&
      problem !== 'signedOut' &&
      t('sync.pending', { count: pendingChanges }),
    lastSyncAt
      ? t('sync.lastSync', {
          time: formatTimeSince(lastSyncAt, currentTime, i18n),
        })
      : t('sync.neverSynced'),
  ].filter(line => typeof line === 'string');

  return (
    <RowPressable
      label={joinLabelParts(title, ...detailLines)}
      accessibilityHint={t('sync.syncNowHint')}
      onPress={() => syncNow()}
    >
      <RowContent
        leading={
          <IconTile
            icon={SYNC_ICONS[status]}
            accent={problem ? colors.warning : colors.brand}
          />
        }
        title={title}
        detail={detailLines.join('\n')}
        badges={
          !problem && (
            <Badge text={t('sync.encrypted')} accent={colors.success} />
          )
        }
      />
    </RowPressable>
  );
};

import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import type { SyncStatus } from '../../store/sync.store';
import { spacing } from '../../theme/layout';
import { SYNC_ICONS } from '../../theme/syncIcons';
import { AppText } from '../shared/AppText';

interface ListSummaryProps {
  openCount: number;
}

interface SummaryLineProps extends ListSummaryProps {
  status: SyncStatus;
  waitingCount: number;
}

const SummaryLine = memo(
  ({ openCount, status, waitingCount }: SummaryLineProps): ReactElement => {
    const colors = useColors();
    const { t } = useTranslation();
    const Icon = SYNC_ICONS[status];
    const countText =
      openCount > 0
        ? t('list.openCount', { count: openCount })
        : t('list.nothingToGet');
    const syncText =
      waitingCount > 0
        ? t('sync.pending', { count: waitingCount })
        : t(`sync.short.${status}`);
    return (
      <View style={styles.summary}>
        <Icon size={16} color={colors.onHeader} />
        <AppText variant="label" color={colors.onHeader}>
          {`${countText} · ${syncText}`}
        </AppText>
      </View>
    );
  },
);

/** The sync state is deferred, so that it does not share a frame with the tap that changed it. */
export const ListSummary = ({ openCount }: ListSummaryProps): ReactElement => {
  const { sync } = useRuntime();
  const status = useStore(sync, state => state.status);
  // A change that is being sent is not yet waiting, and neither is one on a local-only device.
  const waitingCount = useStore(sync, state =>
    state.problem === null || state.problem === 'signedOut'
      ? 0
      : state.pendingChanges,
  );
  return (
    <SummaryLine
      openCount={openCount}
      status={useDeferredValue(status)}
      waitingCount={useDeferredValue(waitingCount)}
    />
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.xs,
    marginBottom: spacing.m,
  },
});

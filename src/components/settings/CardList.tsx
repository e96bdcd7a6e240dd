import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRecordKey, type ListRecord } from '../../domain/records';
import { spacing } from '../../theme/layout';
import { AnimatedList } from '../shared/AnimatedList';
import { CardSegment, getSegmentPosition } from '../shared/CardSegment';
import { ScrollContent } from '../shared/ScrollContent';

interface CardListProps<T> {
  records: T[];
  renderRecord: (record: T) => ReactElement;
  emptyMessage: ReactElement;
}

/** One card with a row for each of any number of records. */
export const CardList = <T extends ListRecord>({
  records,
  renderRecord,
  emptyMessage,
}: CardListProps<T>): ReactElement => {
  const rows = useMemo(
    () =>
      records.map((record, index) => ({
        key: getRecordKey(record),
        record,
        position: getSegmentPosition(index, records.length),
      })),
    [records],
  );
  return rows.length === 0 ? (
    <ScrollContent>{emptyMessage}</ScrollContent>
  ) : (
    <AnimatedList
      rows={rows}
      ListHeaderComponent={<View style={styles.spacer} />}
      renderItem={({ item: { record, position } }) => (
        <CardSegment {...position}>{renderRecord(record)}</CardSegment>
      )}
    />
  );
};

const styles = StyleSheet.create({ spacer: { height: spacing.s } });

import {
  FULFILMENT_STATUSES,
  type Order,
  type OrderStatus,
} from '@voltagora/domain';
import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {useTheme} from '../../../context/ThemeContext';
import {ORDER_STATUS_APPEARANCES} from '../orderStatusAppearances';

interface TimelineEntry {
  status: OrderStatus;
  isReached: boolean;
  /** Absent for a future step, and for one that the retailer skipped. */
  at?: string;
}

function listEntries({
  status: currentStatus,
  statusHistory,
}: Order): TimelineEntry[] {
  if (currentStatus === 'cancelled') {
    return statusHistory.map(entry => ({...entry, isReached: true}));
  }
  return FULFILMENT_STATUSES.map((status, index) => ({
    status,
    isReached: index <= FULFILMENT_STATUSES.indexOf(currentStatus),
    at: statusHistory.find(entry => entry.status === status)?.at,
  }));
}

function formatEntryTime(at: string): string {
  return dayjs(at).format(
    dayjs().isSame(at, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm',
  );
}

function TimelineRow({
  entry: {status, isReached, at},
  nextEntry,
}: {
  entry: TimelineEntry;
  nextEntry: TimelineEntry | undefined;
}): ReactNode {
  const {colors} = useTheme();
  const {label} = ORDER_STATUS_APPEARANCES[status];
  const isCancellation = status === 'cancelled';
  const fill = isCancellation ? colors.discount : colors.primary;
  const time = at && formatEntryTime(at);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${time ?? (isReached ? 'done' : 'not yet')}`}
      style={styles.row}>
      <View style={styles.track}>
        <View
          style={[
            styles.marker,
            isReached
              ? {backgroundColor: fill, borderColor: fill}
              : {borderColor: colors.inputBorder},
          ]}>
          {isReached && (
            <Icon
              name={isCancellation ? 'close' : 'check'}
              size={14}
              color="onPrimary"
            />
          )}
        </View>
        {nextEntry && (
          <View
            style={[
              styles.connector,
              {
                backgroundColor: nextEntry.isReached
                  ? colors.primary
                  : colors.border,
              },
            ]}
          />
        )}
      </View>
      <View style={[styles.text, nextEntry && styles.spacedText]}>
        <AppText
          variant="bodyStrong"
          color={isReached ? 'textPrimary' : 'textSecondary'}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
      </View>
    </View>
  );
}

export function StatusTimeline({order}: {order: Order}): ReactNode {
  const entries = listEntries(order);
  return (
    <Card role="list" aria-label="Order progress" padding={16}>
      {entries.map((entry, index) => (
        <TimelineRow
          key={entry.status}
          entry={entry}
          nextEntry={entries[index + 1]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  track: {alignItems: 'center'},
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 11,
  },
  connector: {flex: 1, width: 2},
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingTop: 1,
  },
  spacedText: {paddingBottom: 24},
});

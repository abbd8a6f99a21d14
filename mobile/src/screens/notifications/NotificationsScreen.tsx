import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {DeliveryBanner} from '../../components/DeliveryBanner';
import {EmptyState} from '../../components/EmptyState';
import {OfflineNote} from '../../components/OfflineNote';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {widthStyles} from '../../components/widthStyles';
import {
  selectInboxEntries,
  selectIsPushActive,
} from '../../features/notifications/notificationsSelectors';
import {
  messagesRead,
  type InboxEntry,
} from '../../features/notifications/notificationsSlice';
import {setPushEnabled} from '../../features/notifications/notificationsThunks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {BLOCK_GAP, PAGE_MARGIN} from '../../theme';
import {MessageCard} from './components/MessageCard';

function EmptyInbox(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return useAppSelector(selectIsPushActive) ? (
    <EmptyState
      icon="bell-check-outline"
      title="You’re all caught up"
      message="Price drops, order updates, new offers and the newsletter will appear here."
      action={{label: 'See offers', onPress: () => navigation.push('Offers')}}
    />
  ) : (
    <EmptyState
      icon="bell-off-outline"
      title="Notifications are off"
      message="Turn them on to hear about price drops, your orders and new offers."
      action={{
        label: 'Turn on notifications',
        onPress: () => dispatch(setPushEnabled(true)),
      }}
    />
  );
}

// Marks `entries` as read. Those that were unread when it mounted keep their badge.
function MessageList({entries}: {entries: InboxEntry[]}): ReactNode {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime();
  const [initialReadIds] = useState(
    () =>
      new Set(
        entries.filter(entry => entry.isRead).map(entry => entry.message.id),
      ),
  );
  useFocusEffect(
    useCallback(() => {
      dispatch(messagesRead(entries.map(entry => entry.message.id)));
    }, [dispatch, entries]),
  );
  return (
    <>
      <DeliveryBanner style={styles.note} />
      <FlatList
        data={entries}
        keyExtractor={entry => entry.message.id}
        renderItem={({item: {message}}) => (
          <MessageCard
            message={message}
            isNew={!initialReadIds.has(message.id)}
            nowMs={nowMs}
          />
        )}
        contentContainerStyle={[widthStyles.readable, styles.list]}
      />
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const entries = useAppSelector(selectInboxEntries);
  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <OfflineNote
        message="Offline · New messages arrive when you reconnect"
        style={styles.note}
      />
      {entries.length > 0 ? <MessageList entries={entries} /> : <EmptyInbox />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: PAGE_MARGIN, marginBottom: 8},
  list: {gap: BLOCK_GAP, padding: PAGE_MARGIN, paddingTop: 4},
});

import type {ReactNode} from 'react';
import {IconButton} from '../../../components/IconButton';
import {selectUnreadCount} from '../../../features/notifications/notificationsSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';

export function NotificationsButton(): ReactNode {
  const navigation = useAppNavigation();
  const unreadCount = useAppSelector(selectUnreadCount);
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      badgeCount={unreadCount}
      onPress={() => navigation.push('Notifications')}
    />
  );
}

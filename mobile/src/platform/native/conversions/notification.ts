import type {Notification} from '@notifee/react-native';
import {pushMessageSchema, type PushMessage} from '@voltagora/domain';
import type {PlatformOSType} from 'react-native';

/** One Android channel for each type, so that system settings can mute them separately. */
export const CHANNEL_NAMES: Record<PushMessage['type'], string> = {
  price_drop: 'Price drops',
  order_status: 'Order updates',
  new_offers: 'New offers',
  newsletter: 'Newsletter',
};

const ICON_COLOR = '#4F46E5';

export function convertMessageToNotification(
  message: PushMessage,
  operatingSystem: PlatformOSType,
): Notification {
  // Notifee parses the title and body as HTML on Android only.
  const encodeText = (text: string): string =>
    operatingSystem === 'android'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : text;
  return {
    id: message.id,
    title: encodeText(message.title),
    body: encodeText(message.body),
    data: {message: JSON.stringify(message)},
    android: {
      channelId: message.type,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      onlyAlertOnce: true,
      // A press opens the app only with this action id.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default', threadId: message.type},
  };
}

/** Returns null when `notification` carries no valid message, as one from an older app version can. */
export function parseNotificationMessage(
  notification: Notification | undefined,
): PushMessage | null {
  try {
    return pushMessageSchema.parse(
      JSON.parse(String(notification?.data?.message)),
    );
  } catch {
    return null;
  }
}

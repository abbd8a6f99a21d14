import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {LocalNotifications} from '../devicePorts';
import {
  CHANNEL_NAMES,
  convertMessageToNotification,
  parseNotificationMessage,
} from './conversions/notification';
import {NotificationPressQueue} from './NotificationPressQueue';

const pressQueue = new NotificationPressQueue();

function enqueuePress(notification: Notification | undefined): void {
  const message = parseNotificationMessage(notification);
  if (message) {
    pressQueue.addPress(message);
  }
}

function handleEvent({type, detail}: Event): void {
  if (type === EventType.PRESS) {
    enqueuePress(detail.notification);
  }
}

/** Starts collecting presses, in the foreground and the background. Call at module scope. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
}

export const localNotifications: LocalNotifications = {
  async displayMessage(message) {
    // Has no effect on iOS, and keeps the user's settings for an existing channel.
    await notifee.createChannel({
      id: message.type,
      name: CHANNEL_NAMES[message.type],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification(
      convertMessageToNotification(message, Platform.OS),
    );
  },
  dismissAll: () => notifee.cancelDisplayedNotifications(),
  onPress(listener) {
    void notifee
      .getInitialNotification()
      .then(initialPress => enqueuePress(initialPress?.notification));
    return pressQueue.subscribe(listener);
  },
};

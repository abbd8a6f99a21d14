import type {PushMessage} from '@voltagora/domain';
import {FakeLocalNotifications} from '../../fakes/fakeDevicePorts';
import {ListenerSet} from '../../fakes/ListenerSet';
import {getDeviceState, updateDeviceState} from '../device/deviceStore';

/** Keeps the tray in the device state, so that it outlives the app's process. */
class TrayNotifications extends FakeLocalNotifications {
  readonly banners = new ListenerSet<PushMessage>();

  override async displayMessage(message: PushMessage): Promise<void> {
    const {notifications, permissions} = getDeviceState();
    if (permissions.notifications !== 'granted') {
      return;
    }
    const otherMessages = notifications.filter(({id}) => id !== message.id);
    updateDeviceState({notifications: [...otherMessages, message]});
    this.banners.emit(message);
  }

  override async dismissAll(): Promise<void> {
    updateDeviceState({notifications: []});
  }
}

export const localNotifications = new TrayNotifications();

import type {PushMessage} from '@voltagora/domain';
import type {PushGateway, Unsubscribe} from '../../mobile/src/platform';
import {ListenerSet} from './ListenerSet';

export const FAKE_PUSH_TOKEN = '0123456789abcdef'.repeat(4);

export class FakePushGateway implements PushGateway {
  isRegistered = false;
  private readonly listeners = new ListenerSet<PushMessage>();

  async register(): Promise<string> {
    this.isRegistered = true;
    return FAKE_PUSH_TOKEN;
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  /** Drops `message` while the gateway is unregistered. */
  emitMessage(message: PushMessage): void {
    if (this.isRegistered) {
      this.listeners.emit(message);
    }
  }
}

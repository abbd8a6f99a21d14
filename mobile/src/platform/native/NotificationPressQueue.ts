import type {PushMessage} from '@voltagora/domain';
import type {Unsubscribe} from '../devicePorts';

type PressListener = (message: PushMessage) => void;

/**
 * Holds presses until there is a subscriber, and drops duplicates: a press that launches
 * the app arrives both as an event and as the initial notification.
 */
export class NotificationPressQueue {
  private readonly listeners = new Set<PressListener>();
  private readonly pendingMessages: PushMessage[] = [];
  private readonly pressedMessageIds = new Set<string>();

  addPress(message: PushMessage): void {
    if (!this.pressedMessageIds.has(message.id)) {
      this.pressedMessageIds.add(message.id);
      this.pendingMessages.push(message);
      this.flushPresses();
    }
  }

  subscribe(listener: PressListener): Unsubscribe {
    this.listeners.add(listener);
    this.flushPresses();
    return () => {
      this.listeners.delete(listener);
    };
  }

  private flushPresses(): void {
    if (this.listeners.size > 0) {
      for (const message of this.pendingMessages.splice(0)) {
        this.listeners.forEach(listener => listener(message));
      }
    }
  }
}

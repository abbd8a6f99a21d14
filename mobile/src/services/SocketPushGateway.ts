import {pushMessageSchema, type PushMessage} from '@voltagora/domain';
import {io, type Socket} from 'socket.io-client';
import type {PushGateway, PushGatewayOptions} from '../platform';
import {createEmitter} from '../utils/emitter';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/** Receives the device's queued messages over socket.io while the app is open. */
export class SocketPushGateway implements PushGateway {
  private readonly messages = createEmitter<PushMessage>();
  private readonly socket: Socket;
  private isRegistered = false;
  readonly onMessage = this.messages.subscribe;

  constructor(private readonly options: PushGatewayOptions) {
    // socket.io reads a path in the URL as a namespace, so a path prefix goes into `path`.
    const pathPrefix = options.apiUrl.replace(/^\w+:\/\/[^/]+/, '');
    const origin = options.apiUrl.slice(
      0,
      options.apiUrl.length - pathPrefix.length,
    );
    this.socket = io(origin, {
      path: `${pathPrefix}/socket.io`,
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
    this.socket.on('notification', (payload: unknown) => {
      const message = pushMessageSchema.safeParse(payload);
      if (message.success) {
        this.messages.emit(message.data);
      }
    });
  }

  async register(): Promise<string> {
    this.isRegistered = true;
    const deviceToken = await this.options.getDeviceToken();
    if (this.isRegistered) {
      this.socket.auth = {deviceToken};
      this.socket.disconnect().connect();
    }
    return deviceToken;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
    this.socket.disconnect();
  }
}

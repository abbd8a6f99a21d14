import type {Server as HttpServer} from 'node:http';
import {deviceTokenSchema, type PushMessage} from '@voltagora/domain';
import {Server} from 'socket.io';
import type {ServerContext} from '../../context';
import {listenToChannel} from '../../db/channelListener';
import {hashDeviceToken} from '../devices/deviceToken';
import {NOTIFICATION_CHANNEL} from './queue';
import {
  listPendingMessages,
  readMessageRange,
  type AddressedMessage,
} from './service';

// A phone sends only its handshake and heartbeats.
const MAX_INCOMING_BYTES = 4096;
const RETRY_DELAY_MS = 2000;

type NoEvents = Record<string, never>;
type SocketServer = Server<
  NoEvents,
  {notification(message: PushMessage): void},
  NoEvents,
  {tokenHash: string; sentMessageIds: Set<string>}
>;

/** Accepts any well-formed token, since a phone may connect before `PUT /device` has arrived. */
function createSocketServer(httpServer: HttpServer): SocketServer {
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_BYTES,
  });
  return io.use((socket, next) => {
    const token = deviceTokenSchema.safeParse(
      socket.handshake.auth.deviceToken,
    );
    if (!token.success) {
      next(new Error('auth.deviceToken must be 64 lowercase hex characters'));
      return;
    }
    socket.data = {
      tokenHash: hashDeviceToken(token.data),
      sentMessageIds: new Set(),
    };
    next();
  });
}

/** Emits each message to its device's sockets on this instance, at most once to each. */
function emitMessages(
  io: SocketServer,
  messages: readonly AddressedMessage[],
): void {
  const {adapter, sockets} = io.sockets;
  for (const {tokenHash, message} of messages) {
    for (const socketId of adapter.rooms.get(tokenHash) ?? []) {
      const socket = sockets.get(socketId);
      if (socket && !socket.data.sentMessageIds.has(message.id)) {
        socket.data.sentMessageIds.add(message.id);
        socket.emit('notification', message);
      }
    }
  }
}

/**
 * Sends queued messages to the devices connected to this instance, and returns a function that
 * stops. Every instance hears of a commit through NOTIFY, so they need no other link.
 */
export function startSocketDelivery(
  context: ServerContext,
  httpServer: HttpServer,
): () => Promise<void> {
  const {db, logger} = context;
  const io = createSocketServer(httpServer);
  let retryTimer: NodeJS.Timeout | undefined;

  async function sendPendingMessages(
    tokenHashes: readonly string[],
  ): Promise<void> {
    for (const tokenHash of tokenHashes) {
      emitMessages(io, await listPendingMessages(db, tokenHash));
    }
  }

  async function sendMessageRange(payload: string): Promise<void> {
    const [first, last] = JSON.parse(payload) as [number, number];
    for await (const messages of readMessageRange(db, first, last)) {
      emitMessages(io, messages);
    }
  }

  /** Covers every signal that was lost, or not acted on, while the database was unavailable. */
  function sendMissedMessages(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    const tokenHashes = Array.from(
      io.sockets.sockets.values(),
      socket => socket.data.tokenHash,
    );
    sendPendingMessages(tokenHashes).catch(scheduleRetry);
  }

  function scheduleRetry(error: unknown): void {
    logger.warn({err: error}, 'message delivery failed');
    retryTimer ??= setTimeout(sendMissedMessages, RETRY_DELAY_MS).unref();
  }

  io.on('connection', socket => {
    void socket.join(socket.data.tokenHash);
    sendPendingMessages([socket.data.tokenHash]).catch(scheduleRetry);
  });
  const stopListening = listenToChannel(context, NOTIFICATION_CHANNEL, {
    onListening: sendMissedMessages,
    onPayload(payload) {
      if (io.sockets.sockets.size > 0) {
        sendMessageRange(payload).catch(scheduleRetry);
      }
    },
  });

  return () => {
    // Closing the transports, unlike disconnecting the sockets, makes phones reconnect.
    io.engine.close();
    return stopListening();
  };
}

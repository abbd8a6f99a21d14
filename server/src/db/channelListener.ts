import {Client} from 'pg';
import type {ServerContext} from '../context';
import {getConnectionOptions} from './database';

const RECONNECT_DELAY_MS = 1000;

export interface ChannelHandlers {
  onPayload(payload: string): void;
  /** Called after every connection. Payloads sent while disconnected are not replayed. */
  onListening(): void;
}

/** Listens to a NOTIFY channel on a dedicated connection and returns a function that stops. */
export function listenToChannel(
  {config, logger}: ServerContext,
  channel: string,
  handlers: ChannelHandlers,
): () => Promise<void> {
  let isStopped = false;
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function connectClient(): Promise<void> {
    const newClient = new Client(getConnectionOptions(config.databaseUrl));
    client = newClient;
    newClient.on('notification', ({payload = ''}) =>
      handlers.onPayload(payload),
    );
    newClient.on('error', error =>
      logger.warn({err: error, channel}, 'channel connection lost'),
    );
    newClient.once('end', () => {
      if (!isStopped) {
        reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
      }
    });
    try {
      await newClient.connect();
      await newClient.query(`listen ${newClient.escapeIdentifier(channel)}`);
      handlers.onListening();
    } catch (error) {
      logger.warn({err: error, channel}, 'channel connection failed');
      await newClient.end();
    }
  }

  void connectClient();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    return client.end();
  };
}

import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from './ApiProxy';

export interface SmtpReceiver {
  smtpUrl: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that passes each message to `storeMessage` and delivers none. */
export async function startSmtpReceiver(
  storeMessage: (source: Buffer) => unknown,
): Promise<SmtpReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      buffer(stream)
        .then(storeMessage)
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  const {port} = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

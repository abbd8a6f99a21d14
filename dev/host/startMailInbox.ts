import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from './ApiProxy';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

async function parseMessage(stream: Readable): Promise<InboxMessage> {
  const mail = await PostalMime.parse(await buffer(stream));
  return {
    to: mail.to?.[0]?.address ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html ?? '',
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP server on loopback that keeps messages in memory and delivers none. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      parseMessage(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  const {port} = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

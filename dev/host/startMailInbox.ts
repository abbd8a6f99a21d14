import PostalMime from 'postal-mime';
import {startSmtpReceiver, type SmtpReceiver} from './startSmtpReceiver';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailInbox extends SmtpReceiver {
  /** Oldest first. */
  messages: InboxMessage[];
}

export async function parseMessage(source: Buffer): Promise<InboxMessage> {
  const mail = await PostalMime.parse(source);
  return {
    to: mail.to?.[0]?.address ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html ?? '',
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP server that keeps its messages in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const receiver = await startSmtpReceiver(async source =>
    messages.push(await parseMessage(source)),
  );
  return {...receiver, messages};
}

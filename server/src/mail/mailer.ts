import {createTransport} from 'nodemailer';
import type {ServerConfig} from '../config';

const SMTP_TIMEOUT_MS = 20_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
  /** Closes the connections that the mailer keeps open between messages. */
  close?(): void;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<ServerConfig, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // The greeting, TLS handshake and login take several times as long as one message.
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message): Promise<void> {
      await transport.sendMail({...message, from: mailFrom});
    },
    close: () => transport.close(),
  };
}

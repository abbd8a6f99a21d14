import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';

export interface TestSmtpServer {
  url: string;
  /** While false, every connection is refused with 421. */
  isAvailable: boolean;
  /** The source of each accepted message. */
  messages: string[];
}

/** Call inside a test. The server closes when the test ends. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const state: TestSmtpServer = {url: '', isAvailable: true, messages: []};
  const refusal = Object.assign(new Error('unavailable'), {responseCode: 421});
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      callback(state.isAvailable ? null : refusal);
    },
    onData(stream, _session, callback) {
      readText(stream).then(message => {
        state.messages.push(message);
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connections.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));
  state.url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return state;
}

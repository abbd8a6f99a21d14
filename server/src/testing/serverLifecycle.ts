import {afterAll, onTestFinished} from 'vitest';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

/** Options of `expect.poll` that leave room for a slow machine. */
export const POLL_OPTIONS = {timeout: 60_000, interval: 20};

/** Call at the top level of a test file. The server closes after the file's last test. */
export async function startServerForFile(
  options?: TestServerOptions,
): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}

/** Call inside a test. The server closes when the test ends. */
export async function startServerForTest(
  options?: TestServerOptions,
): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

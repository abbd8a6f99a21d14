import express from 'express';
import {inject} from 'vitest';
import {AdminClient} from '../../dev/host/AdminClient';
import {INBOX_PATH} from '../../dev/host/routes';
import {startMailInbox} from '../../dev/host/startMailInbox';
import {startPreviewHost} from '../../dev/host/startPreviewHost';
import {startServer} from '../../server/src/server';
import {createTemporaryDatabase} from '../../server/src/testing/temporaryDatabase';
import {createShopConfig} from './shopConfig';

export type Shop = Awaited<ReturnType<typeof startShop>>;

/** Starts the real server on a copy of the demo shop, with a mail inbox and the built preview. */
export async function startShop() {
  const database = await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  const host = await startPreviewHost(0);
  const inbox = await startMailInbox();
  const server = await startServer({
    config: createShopConfig({
      DATABASE_URL: database.url,
      PUBLIC_URL: host.apiUrl,
      SMTP_URL: inbox.smtpUrl,
    }),
    // All tests of a file share one address and the same logins.
    getRateLimitPoints: limit => limit.points * 100,
  });
  const apiPort = Number(new URL(server.url).port);
  host.proxy.setApiPort(apiPort);
  host.app
    .get(INBOX_PATH, (_request, response) => response.json(inbox.messages))
    .use(express.static(inject('previewDirectory')));

  return {
    previewUrl: host.url,
    admin: new AdminClient(server.url),
    /** Received mail, oldest first. */
    inbox: inbox.messages,
    server,
    /** Makes the server unreachable for every app, while their network stays connected. */
    cutServer: () => host.proxy.setApiPort(null),
    restoreServer: () => host.proxy.setApiPort(apiPort),
    async close() {
      for (const service of [host, server, inbox]) {
        await service.close();
      }
      await database.drop();
    },
  };
}

import path from 'node:path';
import {createServer as createViteServer} from 'vite';
import {ConfigError} from '../server/src/config';
import {startServer} from '../server/src/server';
import {createDevelopmentConfig} from './host/developmentConfig';
import {ensureDatabase} from './host/developmentDatabase';
import {prepareDemoShop} from './host/prepareDemoShop';
import {INBOX_PATH} from './host/routes';
import {startMailInbox} from './host/startMailInbox';
import {startPreviewHost} from './host/startPreviewHost';
import {createViteConfig} from './preview/vite.config';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/voltagora_dev';
const DEFAULT_PREVIEW_PORT = 5173;

function explainDatabaseError(error: NodeJS.ErrnoException): never {
  throw new ConfigError(
    `Cannot use PostgreSQL: ${error.message || error.code}
Start PostgreSQL, and set DATABASE_URL to a login that can create databases:
  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/voltagora_dev npm run dev`,
  );
}

function explainPortError(
  error: NodeJS.ErrnoException,
  variableName: string,
): never {
  throw error.syscall === 'listen' || error.code === 'ERR_SOCKET_BAD_PORT'
    ? new ConfigError(`${error.message}\nSet ${variableName} to a free port.`)
    : error;
}

async function main(): Promise<void> {
  const databaseUrl = await ensureDatabase(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  ).catch(explainDatabaseError);
  const host = await startPreviewHost(
    Number(process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
  ).catch(error => explainPortError(error, 'PREVIEW_PORT'));
  const inbox = await startMailInbox();
  const config = createDevelopmentConfig({
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: host.apiUrl,
    SMTP_URL: inbox.smtpUrl,
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../.cache/media'),
  });

  // Vite starts first, so it compiles the app while the shop is seeded.
  const vite = await createViteServer({
    ...createViteConfig(
      process.env.PREVIEW_MODE === 'development' ? 'development' : 'production',
    ),
    server: {
      middlewareMode: true,
      hmr: {server: host.httpServer},
      warmup: {clientFiles: ['./appEntry.tsx', './panelEntry.tsx']},
    },
  });
  console.log('Preparing the demo shop…');
  await prepareDemoShop(config);
  const server = await startServer({config}).catch(error =>
    explainPortError(error, 'PORT'),
  );

  host.proxy.setApiPort(Number(new URL(server.url).port));
  host.app
    .get(INBOX_PATH, (_request, response) => response.json(inbox.messages))
    .use(vite.middlewares);
  console.log('Compiling the app…');
  await vite.waitForRequestsIdle();

  console.log(`
  Preview    ${host.url}/
  App alone  ${host.url}/app.html
  API        ${server.url}
`);

  // The listeners stay installed, since npm forwards a signal that the terminal has already sent.
  await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  for (const service of [host, vite, server, inbox]) {
    await service.close();
  }
  process.exit();
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});

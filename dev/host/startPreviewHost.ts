import express, {type Express} from 'express';
import {once} from 'node:events';
import http from 'node:http';
import {createRequire} from 'node:module';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import type {Duplex} from 'node:stream';
import {ApiProxy, LOOPBACK_HOST} from './ApiProxy';
import {API_PATH, DISCONNECT_PATH, PDF_FONTS_PATH} from './routes';

const PDF_FONTS_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
  '../standard_fonts',
);

export interface PreviewHost {
  url: string;
  /** The API as the app reaches it; use it as the server's PUBLIC_URL. */
  apiUrl: string;
  /** The caller mounts the preview's pages here: Vite's middleware, or a built directory. */
  app: Express;
  httpServer: http.Server;
  proxy: ApiProxy;
  close(): Promise<void>;
}

export async function startPreviewHost(port: number): Promise<PreviewHost> {
  const proxy = new ApiProxy();
  const app = express()
    .use(API_PATH, (request, response) =>
      proxy.forwardRequest(request, response),
    )
    .use(PDF_FONTS_PATH, express.static(PDF_FONTS_DIRECTORY))
    .post(DISCONNECT_PATH, (request, response) => {
      proxy.disconnectDevice(request);
      response.sendStatus(204);
    });

  // closeAllConnections() skips upgraded sockets, such as Vite's.
  const upgradedSockets = new Set<Duplex>();
  const httpServer = http.createServer(app).on('upgrade', (request, socket) => {
    upgradedSockets.add(socket);
    socket.once('close', () => upgradedSockets.delete(socket));
    if (request.url?.startsWith(`${API_PATH}/`)) {
      proxy.forwardUpgrade(request, socket);
    } else if (
      !request.headers['sec-websocket-protocol']?.startsWith('vite-')
    ) {
      // Expo's development code tries to reach Metro. Left pending, that handshake would
      // block the app's socket, since a browser opens one at a time for each host.
      socket.destroy();
    }
  });
  await once(httpServer.listen(port, LOOPBACK_HOST), 'listening');

  const url = `http://localhost:${(httpServer.address() as AddressInfo).port}`;
  return {
    url,
    apiUrl: url + API_PATH,
    app,
    httpServer,
    proxy,
    async close() {
      upgradedSockets.forEach(socket => socket.destroy());
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

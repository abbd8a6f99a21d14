import http, {type IncomingMessage, type ServerResponse} from 'node:http';
import net from 'node:net';
import {pipeline, type Duplex} from 'node:stream';
import {API_PATH, CONNECTION_COOKIE, DEVICE_ID_COOKIE} from './routes';

export const LOOPBACK_HOST = '127.0.0.1';

type Connection = ServerResponse | Duplex;

function getCookie(request: IncomingMessage, name: string): string | undefined {
  return new RegExp(`(?:^|; )${name}=([^;]*)`).exec(
    request.headers.cookie ?? '',
  )?.[1];
}

/**
 * The network between the simulated phone and the API. Any failure closes the socket
 * without a response, so the app sees a network error and never a proxy's error page.
 */
export class ApiProxy {
  private apiPort: number | null = null;
  private readonly deviceIds = new Map<Connection, string | undefined>();

  /** A null `apiPort` makes the API unreachable and closes every open connection. */
  setApiPort(apiPort: number | null): void {
    this.apiPort = apiPort;
    if (apiPort === null) {
      this.deviceIds.forEach((_, connection) => connection.destroy());
    }
  }

  /** Closes the open connections of the device that sent `request`. */
  disconnectDevice(request: IncomingMessage): void {
    for (const [connection, deviceId] of this.deviceIds) {
      if (deviceId === getCookie(request, DEVICE_ID_COOKIE)) {
        connection.destroy();
      }
    }
  }

  /** `request.url` must be relative to API_PATH. */
  forwardRequest(request: IncomingMessage, response: ServerResponse): void {
    const port = this.admitConnection(request, response);
    if (port === null) {
      return;
    }
    const {method, headers, url: path} = request;
    const upstream = http.request(
      {host: LOOPBACK_HOST, port, method, path, headers, agent: false},
      apiResponse => {
        response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers);
        pipeline(apiResponse, response, () => upstream.destroy());
      },
    );
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  }

  forwardUpgrade(request: IncomingMessage, socket: Duplex): void {
    const port = this.admitConnection(request, socket);
    if (port === null) {
      return;
    }
    const upstream = net.connect(port, LOOPBACK_HOST);
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    const path = request.url?.slice(API_PATH.length);
    upstream.write(`GET ${path} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, upstream, socket, () => upstream.destroy());
  }

  /** Returns the API's port, or closes `connection` and returns null. */
  private admitConnection(
    request: IncomingMessage,
    connection: Connection,
  ): number | null {
    if (
      this.apiPort === null ||
      getCookie(request, CONNECTION_COOKIE) === 'offline'
    ) {
      connection.destroy();
      return null;
    }
    this.deviceIds.set(connection, getCookie(request, DEVICE_ID_COOKIE));
    connection.once('close', () => this.deviceIds.delete(connection));
    return this.apiPort;
  }
}

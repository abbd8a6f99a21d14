import {
  DEVICE_TOKEN_HEADER,
  MAX_ALERT_COUNT,
  type PushMessage,
} from '@voltagora/domain';
import {
  createErrorResponse,
  FakeShopServer,
  type FakeRequest,
  type FakeResponse,
} from './FakeShopServer';

const NO_CONTENT = {status: 204};

interface FakeDevice {
  userId?: string;
  pushEnabled: boolean;
  messages: PushMessage[];
}

function encodeAlert([productId, baselinePrice]: [string, number]) {
  const createdAt = new Date(0).toISOString();
  return {
    id: productId,
    productId,
    baselinePrice,
    createdAt,
    lastNotifiedPrice: null,
    active: true,
  };
}

/** Adds an in-memory model of the device, alert and notification routes. */
export class FakeDeviceServer extends FakeShopServer {
  readonly devicesByToken = new Map<string, FakeDevice>();
  private readonly alertsByOwner = new Map<string, Map<string, number>>();

  /** Returns the baseline prices in euros by product id. `owner` is a user id or a device token. */
  getAlerts(owner: string) {
    if (!this.alertsByOwner.has(owner)) {
      this.alertsByOwner.set(owner, new Map());
    }
    return this.alertsByOwner.get(owner)!;
  }

  override handleRequest(request: FakeRequest): FakeResponse {
    const {route, headers, body} = request;
    const token = headers[DEVICE_TOKEN_HEADER];
    if (typeof token !== 'string') {
      return super.handleRequest(request);
    }
    this.requests.push(request);
    const userId = this.userIdsByAccessToken.get(String(headers.Authorization));
    if (headers.Authorization && !userId) {
      return createErrorResponse('unauthorized');
    }
    const device = this.devicesByToken.get(token) ?? {
      pushEnabled: false,
      messages: [],
    };
    this.devicesByToken.set(token, device);
    switch (route) {
      case 'PUT /device':
        device.pushEnabled = body.pushEnabled === true;
        this.attachDevice(token, userId);
        return NO_CONTENT;
      case 'DELETE /device':
        this.devicesByToken.delete(token);
        this.alertsByOwner.delete(token);
        return NO_CONTENT;
      case 'GET /notifications':
        return {status: 200, data: {notifications: device.messages}};
      case 'POST /notifications/ack':
        device.messages = device.messages.filter(
          ({id}) => !(body.ids as string[]).includes(id),
        );
        return NO_CONTENT;
    }
    if (device.userId && device.userId !== userId) {
      return createErrorResponse('unauthorized');
    }
    this.attachDevice(token, userId);
    return this.handleAlertRequest(request, this.getAlerts(userId ?? token));
  }

  private attachDevice(token: string, userId: string | undefined) {
    if (userId) {
      this.devicesByToken.get(token)!.userId = userId;
      const alerts = this.getAlerts(userId);
      this.getAlerts(token).forEach((price, productId) =>
        alerts.set(productId, Math.min(price, alerts.get(productId) ?? price)),
      );
      this.alertsByOwner.delete(token);
    }
  }

  private handleAlertRequest(
    {route, body}: FakeRequest,
    alerts: Map<string, number>,
  ) {
    const productId = route.split('/').at(-1)!;
    if (route.startsWith('GET')) {
      return {
        status: 200,
        data: {alerts: [...alerts].reverse().map(encodeAlert)},
      };
    }
    if (route.startsWith('DELETE')) {
      alerts.delete(productId);
      return NO_CONTENT;
    }
    if (!alerts.has(productId) && alerts.size >= MAX_ALERT_COUNT) {
      return createErrorResponse('alert_limit_reached');
    }
    const baselinePrice = alerts.get(productId) ?? Number(body.baselinePrice);
    alerts.set(productId, baselinePrice);
    return {status: 200, data: encodeAlert([productId, baselinePrice])};
  }
}

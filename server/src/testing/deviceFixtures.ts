import {randomBytes} from 'node:crypto';
import {
  DEVICE_TOKEN_HEADER,
  priceAlertListSchema,
  pushMessageListSchema,
  type PushMessage,
} from '@voltagora/domain';
import supertest from 'supertest';

interface DeviceOptions {
  token?: string;
  accessToken?: string;
  pushEnabled?: boolean;
}

/** Returns a client that sends the device token, and `accessToken` when it is given. */
export function createDeviceClient(
  server: {url: string},
  {token = randomBytes(32).toString('hex'), accessToken}: DeviceOptions = {},
) {
  const api = supertest.agent(server.url).set(DEVICE_TOKEN_HEADER, token);
  if (accessToken) {
    api.auth(accessToken, {type: 'bearer'});
  }

  async function listMessages(type?: PushMessage['type']) {
    const {body} = await api.get('/notifications').expect(200);
    return pushMessageListSchema
      .parse(body)
      .notifications.filter(message => !type || message.type === type);
  }

  return {
    token,
    api,
    listMessages,
    setPushEnabled: (pushEnabled: boolean) =>
      api.put('/device').send({pushEnabled}).expect(204),
    setAlert: (productId: string, baselinePrice = 100) =>
      api.put(`/alerts/${productId}`).send({baselinePrice}),
    async listAlerts() {
      const {body} = await api.get('/alerts').expect(200);
      return priceAlertListSchema.parse(body).alerts;
    },
    async listNotifiedPrices() {
      return (await listMessages()).flatMap(message =>
        message.type === 'price_drop' ? message.data.price : [],
      );
    },
  };
}

export async function registerDevice(
  server: {url: string},
  options: DeviceOptions = {},
) {
  const device = createDeviceClient(server, options);
  await device.setPushEnabled(options.pushEnabled ?? true);
  return device;
}

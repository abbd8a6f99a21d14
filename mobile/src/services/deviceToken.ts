import {Mutex} from 'async-mutex';
import type {SecureStorage} from '../platform';

// The entry point provides this global on Hermes, through react-native-get-random-values.
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

const TOKEN_BYTE_COUNT = 32;

export interface DeviceTokenStore {
  /** Creates the token on first use. */
  getToken(): Promise<string>;
  replaceToken(): Promise<string>;
}

export function createDeviceTokenStore(
  secureStorage: SecureStorage,
): DeviceTokenStore {
  const mutex = new Mutex();
  let cachedToken: string | null = null;

  async function createToken(): Promise<string> {
    const token = Array.from(
      crypto.getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT)),
      byte => byte.toString(16).padStart(2, '0'),
    ).join('');
    await secureStorage.setSecret('deviceToken', token);
    cachedToken = token;
    return token;
  }

  return {
    getToken: () =>
      mutex.runExclusive(async () => {
        cachedToken ??= await secureStorage.getSecret('deviceToken');
        return cachedToken ?? createToken();
      }),
    replaceToken: () => mutex.runExclusive(createToken),
  };
}

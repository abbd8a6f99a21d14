import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretKey, SecureStorage} from '../storagePorts';

/** The keychain holds one password for each service. */
function getServiceName(key: SecretKey): string {
  return `com.voltagora.app.${key}`;
}

export const secureStorage: SecureStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      // The background fetch reads the secrets while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeSecret(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};

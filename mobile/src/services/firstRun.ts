import {SECRET_KEYS, type PlatformServices} from '../platform';

const INSTALLATION_MARKER_KEY = 'installation';

/** Removes the secrets of an earlier installation, which the iOS keychain keeps after an uninstall. */
export async function removeStaleSecrets({
  storage,
  secureStorage,
}: PlatformServices): Promise<void> {
  if ((await storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await Promise.all(SECRET_KEYS.map(key => secureStorage.removeSecret(key)));
    await storage.setItem(INSTALLATION_MARKER_KEY, '1');
  }
}

import type {Retailer} from '@voltagora/domain';
import {compare} from 'compare-versions';
import type {AppConfig} from '../../platform';

export interface AppUpdate {
  version: string;
  /** True when the installed version is below the retailer's minimum. */
  isRequired: boolean;
  storeUrl: string;
}

/** Returns null when the installed version is current, or when the retailer has set no versions. */
export function findAppUpdate(
  versions: Retailer['appVersions'] | undefined,
  {appVersion, operatingSystem}: Omit<AppConfig, 'apiUrl'>,
): AppUpdate | null {
  if (!versions) {
    return null;
  }
  const {latest, minimum, androidStoreUrl, iosStoreUrl} = versions;
  const version = compare(latest, minimum, '>') ? latest : minimum;
  return compare(appVersion, version, '<')
    ? {
        version,
        isRequired: compare(appVersion, minimum, '<'),
        storeUrl: operatingSystem === 'ios' ? iosStoreUrl : androidStoreUrl,
      }
    : null;
}

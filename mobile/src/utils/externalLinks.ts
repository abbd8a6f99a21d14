import type {Store} from '@voltagora/domain';
import type {AppConfig} from '../platform';

/** A link that leaves the app. */
export interface ExternalLink {
  type: 'phone' | 'email' | 'route' | 'web';
  url: string;
  /** What the user can copy when no installed app opens `url`. */
  text: string;
}

type StoreLocation = Pick<Store, 'address' | 'city' | 'lat' | 'lng'>;

// A `geo:` link shows a position without a route, and iOS has no handler for it.
const ROUTE_URL_PREFIXES: Record<AppConfig['operatingSystem'], string> = {
  android: 'https://www.google.com/maps/dir/?api=1&destination=',
  ios: 'https://maps.apple.com/?daddr=',
};

/** Dials the first number in `phone`, without an extension or the `(0)` after a country code. */
export function createPhoneLink(phone: string): ExternalLink {
  const compactPhone = phone
    .replace(/(\+\d+)\s*\(0\)/, '$1')
    .replace(/[\s().–-]/g, '');
  const number = /\+?\d+/.exec(compactPhone)?.[0] ?? '';
  return {type: 'phone', url: `tel:${number}`, text: phone};
}

export function createEmailLink(email: string): ExternalLink {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  return {type: 'email', url: `mailto:${recipient}`, text: email};
}

export function createWebLink(url: string): ExternalLink {
  return {type: 'web', url, text: url};
}

export function formatStoreAddress({address, city}: StoreLocation): string {
  return `${address}, ${city}`;
}

export function createRouteLink(
  store: StoreLocation,
  operatingSystem: AppConfig['operatingSystem'],
): ExternalLink {
  const destination = `${store.lat.toFixed(6)},${store.lng.toFixed(6)}`;
  return {
    type: 'route',
    url: ROUTE_URL_PREFIXES[operatingSystem] + destination,
    text: formatStoreAddress(store),
  };
}

/** Returns null unless the scheme of `url` is `http`, `https`, `mailto` or `tel`. */
export function parseExternalLink(url: string): ExternalLink | null {
  const [, scheme = '', text = ''] = /^([a-z]+):([^?]*)/i.exec(url) ?? [];
  switch (scheme.toLowerCase()) {
    case 'http':
    case 'https':
      return createWebLink(url);
    case 'mailto':
      return {type: 'email', url, text};
    case 'tel':
      return {type: 'phone', url, text};
    default:
      return null;
  }
}

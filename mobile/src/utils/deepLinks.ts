import type {RootRoute} from '../navigation/routes';

const DEEP_LINK_PATTERN =
  /^voltagora:\/\/([a-z]+)(?:\/([\w-]{1,64}))?\/?(?:[?#].*)?$/i;

export const OFFERS_ROUTE: RootRoute = {
  name: 'Tabs',
  params: {
    screen: 'HomeTab',
    params: {screen: 'Offers', initial: false, pop: true},
  },
};

export function formatProductLink(productId: string): string {
  return `voltagora://product/${productId}`;
}

/** Returns the route of a `voltagora://` link, or null for any other `url`. */
export function parseDeepLink(url: string): RootRoute | null {
  const [, subject, id] = DEEP_LINK_PATTERN.exec(url.trim()) ?? [];
  switch (subject?.toLowerCase()) {
    case 'offers':
      return OFFERS_ROUTE;
    case 'product':
      return id ? {name: 'ProductDetail', params: {productId: id}} : null;
    case 'order':
      return id ? {name: 'OrderDetail', params: {orderId: id}} : null;
    case 'newsletter':
      return id ? {name: 'NewsletterIssue', params: {issueId: id}} : null;
    default:
      return null;
  }
}

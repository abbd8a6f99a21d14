import {describe, expect, it} from '@jest/globals';
import {formatProductLink, OFFERS_ROUTE, parseDeepLink} from './deepLinks';

describe('parseDeepLink', () => {
  it.each([
    [
      formatProductLink('aB-9_'),
      {name: 'ProductDetail', params: {productId: 'aB-9_'}},
    ],
    [
      ' Voltagora://Product/aB/?utm=mail ',
      {name: 'ProductDetail', params: {productId: 'aB'}},
    ],
    ['voltagora://order/7', {name: 'OrderDetail', params: {orderId: '7'}}],
    [
      'voltagora://newsletter/3#top',
      {name: 'NewsletterIssue', params: {issueId: '3'}},
    ],
    ['voltagora://offers', OFFERS_ROUTE],
  ])('parses %s', (url, expectedRoute) => {
    expect(parseDeepLink(url)).toEqual(expectedRoute);
  });

  it.each([
    'voltagora://product',
    'voltagora://product/../admin',
    'voltagora://product/1,2',
    'voltagora://checkout',
    'https://example.com/product/1',
  ])('returns null for %s', url => {
    expect(parseDeepLink(url)).toBeNull();
  });
});

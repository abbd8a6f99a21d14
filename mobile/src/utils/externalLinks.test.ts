import {expect, it} from '@jest/globals';
import {
  createEmailLink,
  createPhoneLink,
  createRouteLink,
  parseExternalLink,
} from './externalLinks';

it.each<['android' | 'ios', string]>([
  ['android', 'https://www.google.com/maps/dir/?api=1&destination='],
  ['ios', 'https://maps.apple.com/?daddr='],
])(
  'creates a route link for %s, without exponent notation',
  (operatingSystem, expectedPrefix) => {
    const store = {
      address: 'Ermou 18',
      city: 'Athens',
      lat: 1e-7,
      lng: -93.24565,
    };
    expect(createRouteLink(store, operatingSystem)).toEqual({
      type: 'route',
      url: `${expectedPrefix}0.000000,-93.245650`,
      text: 'Ermou 18, Athens',
    });
  },
);

it.each([
  ['+30 210 000 0100', 'tel:+302100000100'],
  ['(+30) 210-000.0100', 'tel:+302100000100'],
  ['Tel. 210 000 0100 ext. 12', 'tel:2100000100'],
  ['210 000 0100, 210 000 0101', 'tel:2100000100'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createPhoneLink(phone).url).toBe(expectedUrl);
});

it('escapes the reserved characters of an e-mail address', () => {
  expect(createEmailLink('help+app@shop.example').url).toBe(
    'mailto:help%2Bapp@shop.example',
  );
});

it.each([
  ['HTTPS://shop.example/?a=1', 'HTTPS://shop.example/?a=1'],
  ['mailto:help@shop.example?subject=Hello', 'help@shop.example'],
  ['tel:+302100000100', '+302100000100'],
  ['intent://scan#Intent;end', undefined],
  ['file:///data/app.db', undefined],
  ['data:text/html,x', undefined],
])('parses %s to the text %s', (url, expectedText) => {
  expect(parseExternalLink(url)?.text).toBe(expectedText);
});

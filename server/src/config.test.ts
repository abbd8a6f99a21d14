import {expect, test} from 'vitest';
import {parseConfig} from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://shop:password@database.example/shop',
  PUBLIC_URL: 'https://shop.example/api/',
  JWT_SECRET: 's'.repeat(32),
  ADMIN_API_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Shop <shop@shop.example>',
  MEDIA_DIRECTORY: 'media',
};

test('applies defaults to optional variables that are unset or empty', () => {
  expect(parseConfig({...REQUIRED_VARIABLES, PORT: ''})).toMatchObject({
    publicUrl: 'https://shop.example/api',
    port: 4000,
    trustProxy: 0,
    retailerTimeZone: 'Europe/Athens',
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))(
  'names %s when it is missing',
  name => {
    expect(() =>
      parseConfig({...REQUIRED_VARIABLES, [name]: undefined}),
    ).toThrow(`${name}: is required`);
  },
);

test.each([
  ['DATABASE_URL', 'mysql://shop:password@database.example'],
  ['PUBLIC_URL', 'shop.example'],
  ['JWT_SECRET', 'short-secret'],
  ['ADMIN_API_KEY', 'short-key'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'sometimes'],
  ['RETAILER_TIME_ZONE', 'Europe/Atlantis'],
])('names an invalid %s without repeating its value', (name, value) => {
  const environment = {...REQUIRED_VARIABLES, [name]: value};
  expect(() => parseConfig(environment)).toThrow(name);
  expect(() => parseConfig(environment)).not.toThrow(value);
});

test.each([
  ['true', 1],
  ['FALSE', 0],
  ['2', 2],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('reads TRUST_PROXY=%s', (value, expected) => {
  expect(
    parseConfig({...REQUIRED_VARIABLES, TRUST_PROXY: value}).trustProxy,
  ).toBe(expected);
});

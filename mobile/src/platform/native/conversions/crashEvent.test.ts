import {describe, expect, it} from '@jest/globals';
import fc from 'fast-check';
import {redactText, scrubCrashEvent} from './crashEvent';

describe('redactText', () => {
  it.each([
    ['No account for μαρία@example.gr', 'No account for [email]'],
    [
      'GET https://shop.example/products?code=laptop failed',
      'GET [url] failed',
    ],
    ['GET /products?code=laptop failed', 'GET /products[query] failed'],
    ['Cannot open geo:37.9,23.7', 'Cannot open [url]'],
    ['Rejected Bearer abc.def', 'Rejected [token]'],
    ['Rejected eyJhbGciOiJIUzI1NiJ9.e30.c2ln', 'Rejected [token]'],
    ['Invalid query "gaming laptop"', 'Invalid query [string]'],
    ['Invalid phone +30 210 123 4567', 'Invalid phone [number]'],
  ])('redacts %s', (text, expectedText) => {
    expect(redactText(text)).toBe(expectedText);
  });

  it.each([
    'GET /products/:id/price-history failed: 503',
    "Cannot read property 'calculateOrderTotalsFor' of undefined",
  ])('keeps %s', text => {
    expect(redactText(text)).toBe(text);
  });

  it('redacts every e-mail address and 256-bit token', () => {
    fc.assert(
      fc.property(
        fc.emailAddress(),
        fc.uint8Array({minLength: 32, maxLength: 32}),
        fc.constantFrom('hex', 'base64url'),
        (email, bytes, encoding) => {
          expect(redactText(`for ${email}`)).not.toContain('@');
          expect(
            redactText(`for ${Buffer.from(bytes).toString(encoding)}`),
          ).toBe('for [token]');
        },
      ),
      {seed: 1},
    );
  });
});

describe('scrubCrashEvent', () => {
  it('keeps the stack trace and device model, and no personal data', () => {
    const stacktrace = {frames: [{function: 'placeOrder', lineno: 1}]};
    expect(
      scrubCrashEvent({
        release: 'com.voltagora.app@1.0.0+1',
        user: {id: 'installation-id', email: 'maria@example.com'},
        request: {headers: {Authorization: 'Bearer token'}},
        breadcrumbs: [{message: 'search: laptop'}],
        extra: {__serialized__: {password: 'secret'}},
        contexts: {
          device: {
            name: 'Maria’s phone',
            id: 'installation-id',
            model: 'Pixel 9',
          },
          os: {name: 'Android', version: '16'},
        },
        exception: {
          values: [
            {type: 'Error', value: 'Unknown maria@example.com', stacktrace},
          ],
        },
      }),
    ).toEqual({
      release: 'com.voltagora.app@1.0.0+1',
      contexts: {
        device: {model: 'Pixel 9'},
        os: {name: 'Android', version: '16'},
      },
      exception: {
        values: [{type: 'Error', value: 'Unknown [email]', stacktrace}],
      },
    });
  });
});

import {expect, test} from 'vitest';
import {getClientAddress} from './clientAddress';

test.each([
  ['2001:db8:1:2::1', '2001:0DB8:1:2:ffff:ffff:ffff:ffff', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['fe80::1%eth0', 'fe80::2', true],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['192.0.2.1', '192.0.2.2', false],
  ['not:an:address', undefined, false],
])('counts %s and %s as one client: %s', (first, second, isSameClient) => {
  expect(getClientAddress({ip: first}) === getClientAddress({ip: second})).toBe(
    isSameClient,
  );
});

import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

// A subscriber receives at least a /64 and can send from any address in it.
const IPV6_PREFIX_PART_COUNT = 4;

/** Returns the rate limit key of the client: its IPv4 address, or the /64 prefix of its IPv6 address. */
export function getClientAddress({
  ip = 'unknown',
}: Pick<Request, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':');
}

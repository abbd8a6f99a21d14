import type {Address} from '@voltagora/domain';

export const EMPTY_ADDRESS: Address = {
  street: '',
  number: '',
  postcode: '',
  city: '',
  region: '',
};

/** Returns a value that is equal for addresses that differ only in letter case or spacing. */
function getAddressKey({
  street,
  number,
  postcode,
  city,
  region,
}: Address): string {
  return JSON.stringify([street, number, postcode, city, region])
    .toUpperCase()
    .replace(/\s/g, '');
}

export function isSameAddress(first: Address, second: Address): boolean {
  return getAddressKey(first) === getAddressKey(second);
}

export function removeAddress(
  addresses: Address[],
  address: Address,
): Address[] {
  return addresses.filter(saved => !isSameAddress(saved, address));
}

/** Returns `addresses` with `address` once, at index 0, which checkout preselects. */
export function prependAddress(
  addresses: Address[],
  address: Address,
): Address[] {
  return [address, ...removeAddress(addresses, address)];
}

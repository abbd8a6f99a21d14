import {
  formatAddress,
  formatPrice,
  type Address,
  type Contact,
} from '@voltagora/domain';

const NO_BREAK_SPACE = '\u00a0';

/** Formats `address` so that a line break cannot split its postcode. */
export function describeAddress(address: Address): string {
  return formatAddress(address).replace(/ (?=\d+$)/, NO_BREAK_SPACE);
}

export function describeRecipient({name, phone}: Contact): string {
  return `${name} · ${phone.replaceAll(' ', NO_BREAK_SPACE)}`;
}

export function describeFreeDelivery(shortfallCents: number): string {
  return shortfallCents > 0
    ? `Add ${formatPrice(shortfallCents)} more for free delivery`
    : 'Your delivery is free';
}

import type {Store, StoreType} from '@voltagora/domain';
import {createStorefrontSvg} from './illustrations/storefront';
import type {Scenery} from './illustrations/scenery';
import {getImageUrl} from './media/mediaUrls';

type StoreRow = readonly [
  type: StoreType,
  name: string,
  address: string,
  city: string,
  lat: number,
  lng: number,
  phone: string,
  scenery: Scenery,
];

// No Greek subscriber number starts with 0, so these phone numbers reach nobody.
// prettier-ignore
const STORE_ROWS: readonly StoreRow[] = [
  ['store', 'Voltagora Syntagma', 'Ermou 18, 105 63', 'Athens', 37.9761, 23.7318, '+30 210 000 0101', 'temple'],
  ['store', 'Voltagora Marousi', 'Kifisias 112, 151 25', 'Athens', 38.0412, 23.8046, '+30 210 000 0102', 'mountains'],
  ['store', 'Voltagora Piraeus', 'Iroon Polytechniou 41, 185 35', 'Piraeus', 37.9421, 23.6465, '+30 210 000 0103', 'harbour'],
  ['store', 'Voltagora Tsimiski', 'Tsimiski 64, 546 23', 'Thessaloniki', 40.6312, 22.9445, '+30 231 000 0104', 'tower'],
  ['store', 'Voltagora Patras', 'Maizonos 88, 262 21', 'Patras', 38.2462, 21.7346, '+30 261 000 0105', 'harbour'],
  ['store', 'Voltagora Heraklion', 'Dikaiosynis 27, 712 02', 'Heraklion', 35.3384, 25.1352, '+30 281 000 0106', 'tower'],
  ['store', 'Voltagora Larissa', 'Kyprou 52, 412 21', 'Larissa', 39.6392, 22.4176, '+30 241 000 0107', 'mountains'],
  ['store', 'Voltagora Volos', 'Dimitriados 135, 382 21', 'Volos', 39.3606, 22.9468, '+30 24210 00108', 'harbour'],
  ['store', 'Voltagora Ioannina', 'Dodonis 14, 453 32', 'Ioannina', 39.6621, 20.8513, '+30 26510 00109', 'mountains'],
  ['store', 'Voltagora Rhodes', 'Amerikis 36, 851 00', 'Rhodes', 36.4501, 28.2228, '+30 22410 00110', 'island'],
  ['pickup_point', 'Koukaki Pickup Point', 'Veikou 45, 117 42', 'Athens', 37.9647, 23.7243, '+30 210 000 0111', 'temple'],
  ['pickup_point', 'Glyfada Pickup Point', 'Metaxa 22, 166 74', 'Athens', 37.8617, 23.7538, '+30 210 000 0112', 'harbour'],
  ['pickup_point', 'Kalamaria Pickup Point', 'Metamorfoseos 19, 551 31', 'Thessaloniki', 40.5826, 22.9502, '+30 231 000 0113', 'tower'],
  ['pickup_point', 'Chania Pickup Point', 'Chatzimichali Giannari 30, 731 35', 'Chania', 35.5136, 24.0186, '+30 28210 00114', 'harbour'],
  ['pickup_point', 'Kalamata Pickup Point', 'Aristomenous 58, 241 00', 'Kalamata', 37.0389, 22.1121, '+30 27210 00115', 'mountains'],
  ['pickup_point', 'Naxos Pickup Point', 'Papavasileiou 12, 843 00', 'Naxos', 37.1031, 25.3778, '+30 22850 00116', 'island'],
];

const OPENING_HOURS: Record<StoreType, string> = {
  store: 'Mon–Fri: 09:00–21:00; Sat: 09:00–20:00; Sun: Closed',
  pickup_point: 'Mon–Fri: 08:00–22:00; Sat: 09:00–18:00; Sun: 10:00–14:00',
};

function getStoreImage(
  [type, , , , , , , scenery]: StoreRow,
  index: number,
): string {
  return createStorefrontSvg(type, scenery, index);
}

export const STORE_IMAGES: readonly string[] = STORE_ROWS.map(getStoreImage);

export const DEMO_STORES: readonly Store[] = STORE_ROWS.map((row, index) => {
  const [type, name, address, city, lat, lng, phone] = row;
  return {
    id: `store-${index + 1}`,
    type,
    name,
    address,
    city,
    lat,
    lng,
    phone,
    hours: OPENING_HOURS[type],
    imageUrl: getImageUrl(getStoreImage(row, index)),
  };
});

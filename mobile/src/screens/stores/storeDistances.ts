import {
  calculateDistanceKm,
  type Coordinates,
  type Store,
} from '@voltagora/domain';
import {normalizeText} from '../../catalogue/search/tokenizer';

/** Stores that share a city name and are further apart than this are in different cities. */
const MAX_CITY_SPAN_KM = 80;

export interface City {
  name: string;
  stores: [Store, ...Store[]];
}

/** The point that distances are measured from. */
export interface Origin {
  position: Coordinates;
  /** Null when `position` is the device's. */
  city: City | null;
}

export interface StoreEntry {
  store: Store;
  /** Null without an origin, and inside the origin's city, where the user's position is unknown. */
  distanceKm: number | null;
}

function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort(
      (left, right) =>
        Number(left.key > right.key) - Number(left.key < right.key),
    )
    .map(({item}) => item);
}

/** Orders `stores` by great-circle distance from `origin`, or by city and name without one. */
export function rankStores(
  stores: readonly Store[],
  origin: Origin | null,
): StoreEntry[] {
  if (!origin) {
    return sortByKey(stores, ({city, type, name}) =>
      normalizeText(`${city}\0${type === 'store' ? 0 : 1}${name}`),
    ).map(store => ({store, distanceKm: null}));
  }
  const cityStoreIds = new Set(origin.city?.stores.map(store => store.id));
  const getDistanceKm = (store: Store): number =>
    calculateDistanceKm(origin.position, store);
  return sortByKey(stores, getDistanceKm).map(store => ({
    store,
    distanceKm: cityStoreIds.has(store.id) ? null : getDistanceKm(store),
  }));
}

/** Groups `stores` by city, in alphabetical order. */
export function listCities(stores: readonly Store[]): City[] {
  const citiesByName = new Map<string, City[]>();
  for (const {store} of rankStores(stores, null)) {
    const key = normalizeText(store.city);
    const cities = citiesByName.get(key) ?? [];
    const city = cities.find(
      other => calculateDistanceKm(other.stores[0], store) <= MAX_CITY_SPAN_KM,
    );
    if (city) {
      city.stores.push(store);
    } else {
      citiesByName.set(key, [...cities, {name: store.city, stores: [store]}]);
    }
  }
  return [...citiesByName.values()].flat();
}

/** Uses the position of the most central store of `city`, since the app does no geocoding. */
export function createCityOrigin(city: City): Origin {
  const calculateMean = (axis: keyof Coordinates): number =>
    city.stores.reduce((sum, store) => sum + store[axis], 0) /
    city.stores.length;
  const centre = {lat: calculateMean('lat'), lng: calculateMean('lng')};
  const [position = centre] = sortByKey(city.stores, store =>
    calculateDistanceKm(centre, store),
  );
  return {position, city};
}

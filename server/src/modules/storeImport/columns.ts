import {storeSchema, type Store, type StoreType} from '@voltagora/domain';
import {
  createChoiceParser,
  createTextParser,
  formatCell,
  validateValue,
  type CellParser,
} from '../spreadsheets/cellParsers';
import {parseCoordinate} from '../spreadsheets/numbers';
import {
  createColumnFinder,
  type ColumnTable,
  type TableFormat,
} from '../spreadsheets/tableFormat';

export type StoreValues = Omit<Store, 'id'>;

const {shape} = storeSchema;

function createCoordinateParser(field: 'lat' | 'lng'): CellParser<number> {
  return cell => validateValue(shape[field], parseCoordinate(formatCell(cell)));
}

const STORE_COLUMNS: ColumnTable<StoreValues> = {
  name: {
    headers: ['name', 'store', 'store name', 'title', 'όνομα', 'κατάστημα'],
    parseCell: createTextParser(shape.name),
    isRequired: true,
  },
  address: {
    headers: ['address', 'street', 'street address', 'διεύθυνση'],
    parseCell: createTextParser(shape.address),
    isRequired: true,
  },
  city: {
    headers: ['city', 'town', 'πόλη'],
    parseCell: createTextParser(shape.city),
    isRequired: true,
  },
  lat: {
    headers: ['lat', 'latitude'],
    parseCell: createCoordinateParser('lat'),
    isRequired: true,
  },
  lng: {
    headers: ['lng', 'lon', 'long', 'longitude'],
    parseCell: createCoordinateParser('lng'),
    isRequired: true,
  },
  type: {
    headers: ['type', 'store type', 'τύπος'],
    parseCell: createChoiceParser<StoreType>([
      ['store', ['store', 'shop', 'κατάστημα']],
      ['pickup_point', ['pickup_point', 'pickup', 'σημείο παραλαβής']],
    ]),
  },
  hours: {
    headers: ['hours', 'opening hours', 'ωράριο'],
    parseCell: createTextParser(shape.hours),
    emptyValue: '',
  },
  phone: {
    headers: ['phone', 'telephone', 'phone number', 'τηλέφωνο'],
    parseCell: createTextParser(shape.phone),
    emptyValue: '',
  },
  imageUrl: {
    headers: ['image_url', 'image'],
    parseCell: createTextParser(shape.imageUrl),
    emptyValue: null,
  },
};

export const STORE_FORMAT: TableFormat = {
  keyFields: ['name', 'address', 'city'],
  maxRowCount: 10_000,
  findColumn: createColumnFinder(STORE_COLUMNS),
};

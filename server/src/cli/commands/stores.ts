import {storeTypeSchema, type Store} from '@voltagora/domain';
import {parseCoordinate} from '../../modules/spreadsheets/numbers';
import {
  defineChangeCommands,
  defineParameter,
  type CommandGroup,
} from '../command';
import {formatTable} from '../output';
import {
  allowEmpty,
  createNameResolver,
  parseEnumValue,
  resolveMediaUrl,
} from '../values';
import {defineImportCommand} from './importCommand';

export const storeCommands: CommandGroup = {
  name: 'stores',
  description: 'import and edit stores and pickup points',
  commands: [
    defineImportCommand('stores'),
    {
      name: 'list',
      description: 'list stores and pickup points',
      route: 'GET /admin/stores',
      formatResult: ({stores}: {stores: Store[]}) =>
        formatTable(stores, ['id', 'type', 'name', 'address', 'city', 'phone']),
    },
    ...defineChangeCommands({
      noun: 'a store or pickup point',
      path: '/admin/stores',
      identifier: defineParameter(
        '<store>',
        'id',
        'the store name or id',
        createNameResolver('stores'),
      ),
      parameters: [
        defineParameter('--name <text>', 'name', 'the store name'),
        defineParameter('--address <text>', 'address', 'the street and number'),
        defineParameter('--city <text>', 'city', 'the city'),
        defineParameter(
          '--lat <degrees>',
          'lat',
          'the latitude',
          parseCoordinate,
        ),
        defineParameter(
          '--lng <degrees>',
          'lng',
          'the longitude',
          parseCoordinate,
        ),
        defineParameter(
          '--type <type>',
          'type',
          storeTypeSchema.options.join(', '),
          parseEnumValue,
        ),
        defineParameter(
          '--hours <text>',
          'hours',
          'such as "Mon–Fri: 09:00–21:00; Sun: Closed"',
        ),
        defineParameter('--phone <number>', 'phone', 'the phone number'),
        defineParameter(
          '--image <file|url>',
          'imageUrl',
          'the picture; "" clears it',
          allowEmpty(resolveMediaUrl),
        ),
      ],
      requiredFields: ['name', 'address', 'city', 'lat', 'lng'],
    }),
  ],
};

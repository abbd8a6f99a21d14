import {
  defineChangeCommands,
  defineParameter,
  type CommandGroup,
} from '../command';
import {formatTable} from '../output';
import {createNameResolver, parseYesNo} from '../values';

export const courierCommands: CommandGroup = {
  name: 'couriers',
  description: 'edit couriers and their tracking pages',
  commands: [
    {
      name: 'list',
      description: 'list couriers',
      route: 'GET /admin/couriers',
      formatResult: ({couriers}: {couriers: Record<string, unknown>[]}) =>
        formatTable(couriers, [
          'id',
          'name',
          'trackingUrlTemplate',
          'isDefault',
        ]),
    },
    ...defineChangeCommands({
      noun: 'a courier',
      path: '/admin/couriers',
      identifier: defineParameter(
        '<courier>',
        'id',
        'the courier name or id',
        createNameResolver('couriers'),
      ),
      parameters: [
        defineParameter('--name <text>', 'name', 'the courier name'),
        defineParameter(
          '--tracking-url <template>',
          'trackingUrlTemplate',
          'a URL that contains {trackingNumber}',
        ),
        defineParameter(
          '--default <yes|no>',
          'isDefault',
          'used when a shipment names no courier',
          parseYesNo,
        ),
      ],
      requiredFields: ['name', 'trackingUrlTemplate'],
    }),
  ],
};

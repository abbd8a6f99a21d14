import {stockStatusSchema, type ProductWire} from '@voltagora/domain';
import {
  defineChangeCommands,
  defineListParameter,
  defineParameter,
  sendRequest,
  type CommandGroup,
  type CommandRequest,
} from '../command';
import {formatTable} from '../output';
import {
  allowEmpty,
  parseDecimal,
  parseEnumValue,
  parsePair,
  parseYesNo,
  resolveCategoryId,
  resolveMediaUrl,
  resolveProductId,
} from '../values';
import {defineExportCommand} from './exportCommand';
import {defineImportCommand} from './importCommand';
import {formatNextPageHint, PAGE_PARAMETERS, type Page} from './paging';

const identifier = defineParameter('<code>', 'id', 'the product code or id');
const category = defineParameter(
  '--category <path>',
  'categoryId',
  'a category path, such as "Computing > Laptops"',
  resolveCategoryId,
);

const parameters = [
  defineParameter('--code <code>', 'code', 'the product code'),
  defineParameter('--name <text>', 'name', 'the product name'),
  category,
  defineParameter('--price <eur>', 'price', 'the price with VAT', parseDecimal),
  defineParameter(
    '--old-price <eur>',
    'oldPrice',
    'the struck-through price; "" clears it',
    allowEmpty(parseDecimal),
  ),
  defineParameter(
    '--online <yes|no>',
    'onlineAvailable',
    'sold online',
    parseYesNo,
  ),
  defineParameter(
    '--stock <status>',
    'stockStatus',
    stockStatusSchema.options.join(', '),
    parseEnumValue,
  ),
  defineParameter(
    '--top <yes|no>',
    'isTop',
    'shown in Top Products',
    parseYesNo,
  ),
  defineParameter(
    '--new <yes|no>',
    'isNew',
    'shown in New Arrivals',
    parseYesNo,
  ),
  defineParameter(
    '--pdf <file|url>',
    'pdfUrl',
    'the datasheet; "" clears it',
    allowEmpty(resolveMediaUrl),
  ),
  defineListParameter(
    '--spec <key=value>',
    'specs',
    'sets one spec; "key=" removes it',
    parsePair,
  ),
  defineListParameter(
    '--barcode <barcode>',
    'barcodes',
    'replaces the barcodes; "" clears them',
  ),
  defineListParameter(
    '--image <file|url>',
    'imageUrls',
    'replaces the images; "" clears them',
    resolveMediaUrl,
  ),
  defineListParameter(
    '--related <code>',
    'relatedIds',
    'replaces the related products; "" clears them',
    resolveProductId,
  ),
  defineListParameter(
    '--alternative <code>',
    'alternativeIds',
    'replaces the alternatives; "" clears them',
    resolveProductId,
  ),
];

/** The API replaces `specs` as a whole, so `--spec` is applied to the product's current specs. */
async function saveProduct(request: CommandRequest): Promise<object> {
  const changedSpecs = request.fields.specs as [string, string][] | undefined;
  if (!changedSpecs) {
    return sendRequest(request);
  }
  const storedSpecs =
    request.method === 'PATCH'
      ? (await request.client.get<ProductWire>(request.url)).data.specs
      : {};
  const specs = Object.fromEntries(
    [...new Map([...Object.entries(storedSpecs), ...changedSpecs])].filter(
      ([, value]) => value !== '',
    ),
  );
  return sendRequest({...request, fields: {...request.fields, specs}});
}

export const productCommands: CommandGroup = {
  name: 'products',
  description: 'import, export and edit products',
  commands: [
    defineImportCommand('products'),
    defineExportCommand('products'),
    {
      name: 'list',
      description: 'list or search products',
      route: 'GET /admin/products',
      parameters: [
        defineParameter(
          '--search <text>',
          'search',
          'words of a name, a code or a barcode',
        ),
        category,
        ...PAGE_PARAMETERS,
      ],
      formatResult: (page: Page & {products: ProductWire[]}) =>
        formatTable(page.products, [
          'code',
          'name',
          'price',
          'stockStatus',
          'onlineAvailable',
        ]) + formatNextPageHint(page),
    },
    {
      name: 'show',
      description: 'show a product',
      route: 'GET /admin/products/:id',
      parameters: [identifier],
    },
    ...defineChangeCommands({
      noun: 'a product',
      path: '/admin/products',
      identifier,
      parameters,
      requiredFields: ['code', 'name', 'categoryId', 'price'],
      save: saveProduct,
    }),
  ],
};

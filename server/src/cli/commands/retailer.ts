import {
  defineListParameter,
  defineParameter,
  sendRequest,
  type CommandGroup,
  type CommandRequest,
} from '../command';
import {parseDecimal, parsePair, readTextFile} from '../values';

const SECTION_DEFAULTS: Record<string, object> = {
  contact: {hours: '', socialLinks: []},
};

function parseSocialLink(text: string): object {
  const [name, url] = parsePair(text);
  return {name, url};
}

/** The API replaces whole sections, so each `section.key` field is applied to the current section. */
async function updateRetailer(request: CommandRequest): Promise<object> {
  const {data: stored} =
    await request.client.get<Record<string, object | null>>('/retailer');
  const fields: Record<string, unknown> = {};
  for (const [path, value] of Object.entries(request.fields)) {
    const [section = path, key] = path.split('.');
    const current =
      fields[section] ?? stored[section] ?? SECTION_DEFAULTS[section];
    fields[section] = key ? {...current, [key]: value} : value;
  }
  return sendRequest({...request, fields});
}

export const retailerCommands: CommandGroup = {
  name: 'retailer',
  description: 'set contacts, seller details, VAT rate, terms and app versions',
  commands: [
    {
      name: 'show',
      description: 'show the retailer details',
      route: 'GET /retailer',
    },
    {
      name: 'update',
      description:
        'change the given details; the first time, give a whole section',
      route: 'PATCH /admin/retailer',
      parameters: [
        defineParameter(
          '--phone <number>',
          'contact.phone',
          'contact: the customer service line',
        ),
        defineParameter(
          '--email <address>',
          'contact.email',
          'contact: the customer service address',
        ),
        defineParameter(
          '--hours <text>',
          'contact.hours',
          'contact: the service hours',
        ),
        defineListParameter(
          '--social <name=url>',
          'contact.socialLinks',
          'contact: replaces the social pages',
          parseSocialLink,
        ),
        defineParameter(
          '--legal-name <text>',
          'seller.legalName',
          'seller: the name on receipts and invoices',
        ),
        defineParameter(
          '--address <text>',
          'seller.address',
          'seller: the registered address',
        ),
        defineParameter(
          '--tax-id <text>',
          'seller.taxId',
          'seller: the tax ID',
        ),
        defineParameter(
          '--tax-office <text>',
          'seller.taxOffice',
          'seller: the tax office',
        ),
        defineParameter(
          '--vat-rate <percent>',
          'vatRatePercent',
          'the VAT rate that prices include',
          text => parseDecimal(text.replace(/%$/, '')),
        ),
        defineParameter(
          '--terms <file>',
          'terms',
          'the terms of use, as UTF-8 text; "# " starts a heading',
          readTextFile,
        ),
        defineParameter(
          '--latest-version <x.y.z>',
          'appVersions.latest',
          'app: the newest release',
        ),
        defineParameter(
          '--minimum-version <x.y.z>',
          'appVersions.minimum',
          'app: the oldest supported release',
        ),
        defineParameter(
          '--android-store-url <url>',
          'appVersions.androidStoreUrl',
          'app: its Google Play page',
        ),
        defineParameter(
          '--ios-store-url <url>',
          'appVersions.iosStoreUrl',
          'app: its App Store page',
        ),
      ],
      run: updateRetailer,
    },
  ],
};

import {readdir} from 'node:fs/promises';
import {join, parse} from 'node:path';
import {normalizeProductCode, type ProductWire} from '@voltagora/domain';
import pLimit from 'p-limit';
import {appendValue} from '../modules/spreadsheets/multimap';
import type {ApiClient} from './apiClient';
import {CliError} from './CliError';
import {showProgress} from './progress';
import {fetchProduct, uploadMedia, type UploadedMedia} from './values';

const CONCURRENT_REQUEST_COUNT = 4;
const SYSTEM_FILE_PATTERN = /^(\.|thumbs\.db$|desktop\.ini$)/i;
// CODE-2, CODE_02 and CODE (2), up to the 20 images that a product can have.
const NUMBERED_NAME_PATTERN = /^(.+?)(?:[-_ ]| ?\()(0?\d|1\d|20)\)?$/;

export interface AttachReport {
  fileCount: number;
  productCount: number;
  errors: {file: string; message: string}[];
}

interface Attachment extends UploadedMedia {
  file: string;
  position: number;
}

async function findProductId(
  client: ApiClient,
  code: string,
): Promise<string | undefined> {
  const {data} = await client.get<{products: ProductWire[]}>('/products', {
    params: {code},
  });
  return data.products.find(
    product =>
      normalizeProductCode(product.code) === normalizeProductCode(code),
  )?.id;
}

/** A code that equals the whole name takes precedence: `TV-2.jpg` belongs to TV-2 before TV. */
async function matchFile(
  client: ApiClient,
  file: string,
): Promise<{productId: string; position: number}> {
  const name = parse(file).name.normalize();
  const exactId = await findProductId(client, name);
  const [, code, position] = NUMBERED_NAME_PATTERN.exec(name) ?? [];
  const productId = exactId ?? (code && (await findProductId(client, code)));
  if (!productId) {
    throw new CliError(
      'refused',
      `no product has the code ${name}${code ? ` or ${code}` : ''}`,
    );
  }
  return {productId, position: exactId ? -1 : Number(position)};
}

async function attachFiles(
  client: ApiClient,
  productId: string,
  attachments: readonly Attachment[],
  shouldReplace: boolean,
): Promise<void> {
  const [pdf, ...otherPdfs] = attachments.filter(({kind}) => kind === 'pdf');
  if (otherPdfs.length > 0) {
    throw new CliError(
      'refused',
      'the product has several PDFs in the directory, but takes one datasheet',
    );
  }
  const urls = attachments
    .filter(({kind}) => kind === 'image')
    .sort(
      (left, right) =>
        left.position - right.position || left.file.localeCompare(right.file),
    )
    .map(({url}) => url);
  const keptUrls =
    shouldReplace && urls.length > 0
      ? []
      : (await fetchProduct(productId, client)).imageUrls;
  await client.patch(`/admin/products/${encodeURIComponent(productId)}`, {
    imageUrls: [...new Set([...keptUrls, ...urls])],
    pdfUrl: pdf?.url,
  });
}

/** Passes each item that the server refuses to `onRefused`. Any other failure stops the work. */
function processItems<Item>(
  items: readonly Item[],
  noun: string,
  processItem: (item: Item) => Promise<void>,
  onRefused: (item: Item, message: string) => void,
): Promise<unknown> {
  const limit = pLimit(CONCURRENT_REQUEST_COUNT);
  return showProgress(reportProgress =>
    limit
      .map(items, async (item, index) => {
        reportProgress(
          index / items.length,
          `${noun} ${index + 1} of ${items.length}`,
        );
        try {
          await processItem(item);
        } catch (error) {
          if (!(error instanceof CliError && error.reason === 'refused')) {
            throw error;
          }
          onRefused(item, error.message);
        }
      })
      .finally(limit.clearQueue),
  );
}

/** A URL is derived from its file's content, so a second run changes nothing. */
export async function attachDirectory(
  client: ApiClient,
  directory: string,
  shouldReplace: boolean,
): Promise<AttachReport> {
  const files = (await readdir(directory, {withFileTypes: true}))
    .filter(
      entry => !entry.isDirectory() && !SYSTEM_FILE_PATTERN.test(entry.name),
    )
    .map(entry => entry.name);
  if (files.length === 0) {
    throw new CliError(
      'usage',
      `${directory} has no files; subdirectories are not read`,
    );
  }
  const report: AttachReport = {fileCount: 0, productCount: 0, errors: []};
  const attachmentsByProductId = new Map<string, Attachment[]>();
  await processItems(
    files,
    'file',
    async file => {
      const {productId, position} = await matchFile(client, file);
      const media = await uploadMedia(join(directory, file), client);
      appendValue(attachmentsByProductId, productId, {
        ...media,
        file,
        position,
      });
    },
    (file, message) => report.errors.push({file, message}),
  );
  await processItems(
    [...attachmentsByProductId],
    'product',
    async ([productId, attachments]) => {
      await attachFiles(client, productId, attachments, shouldReplace);
      report.productCount += 1;
      report.fileCount += attachments.length;
    },
    ([, attachments], message) =>
      report.errors.push(...attachments.map(({file}) => ({file, message}))),
  );
  report.errors.sort((left, right) => left.file.localeCompare(right.file));
  return report;
}

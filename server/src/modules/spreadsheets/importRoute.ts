import {normalizeEncoding} from '@exodus/bytes/encoding.js';
import pLimit from 'p-limit';
import {z} from 'zod';
import {ApiError} from '../../http/ApiError';
import {defineRoute, type Route} from '../../http/route';
import type {ServerContext} from '../../context';
import {writeCatalogue, type CatalogueWrite} from '../catalogue/writeCatalogue';
import {createFileError} from './errors';
import {MAX_FILE_BYTES} from './limits';
import type {ParsedTable} from './parsedTable';
import {parseInWorker} from './parseInWorker';
import type {UploadedFile} from './openTable';
import type {ImportReport} from './report';
import type {ValuesByFormat} from './workerMain';

const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// Windows labels CSV as vnd.ms-excel, and curl labels any body as a form.
const CONTENT_TYPE_PATTERN =
  /^(text\/|application\/(csv|octet-stream|x-www-form-urlencoded|vnd\.ms-excel|vnd\.openxmlformats-officedocument\.spreadsheetml))/i;
// A ZIP archive, or the compound file that holds an XLS or an encrypted workbook.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const importQuerySchema = z.strictObject({
  dryRun: z
    .stringbool({truthy: ['true', '1', 'yes', ''], falsy: ['false', '0', 'no']})
    .optional()
    .describe('With true, reports what would change and changes nothing'),
  charset: z
    .string()
    .max(40)
    .optional()
    .describe('Overrides the charset of Content-Type; a BOM overrides both'),
  sheet: z.string().max(100).optional().describe('The XLSX sheet to read'),
});

interface ImportRouteOptions<Name extends keyof ValuesByFormat, Report> {
  formatName: Name;
  summary: string;
  response: z.ZodType<Report, Report>;
  /** With `isDryRun`, the transaction is rolled back afterwards. */
  importTable(
    write: CatalogueWrite,
    table: ParsedTable<ValuesByFormat[Name]>,
    isDryRun: boolean,
  ): Promise<Report>;
}

// One import at a time bounds the memory and the database connections that imports hold.
const runExclusively = pLimit(1);

function describeUpload(
  bytes: Buffer,
  contentType: string,
  query: z.output<typeof importQuerySchema>,
): UploadedFile {
  if (!CONTENT_TYPE_PATTERN.test(contentType)) {
    throw new ApiError(
      'unsupported_media_type',
      'the body must be a CSV, TSV or XLSX file, with its Content-Type',
    );
  }
  if (bytes.length === 0) {
    throw createFileError('is empty');
  }
  const label =
    query.charset ?? /;\s*charset="?([^\s";]+)/i.exec(contentType)?.[1];
  const charset = normalizeEncoding(label ?? 'utf-8');
  if (charset === null || charset === 'replacement') {
    throw createFileError(
      `has the unknown charset "${label}"; use a name such as utf-8 or windows-1253`,
    );
  }
  return {
    bytes,
    isWorkbook: WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4)),
    charset,
    sheetName: query.sheet,
  };
}

class DryRunRollback<Report> extends Error {
  constructor(readonly report: Report) {
    super('dry run');
  }
}

async function previewWrite<Report>(
  context: ServerContext,
  applyChanges: (write: CatalogueWrite) => Promise<Report>,
): Promise<Report> {
  try {
    return await writeCatalogue(context, async write => {
      throw new DryRunRollback(await applyChanges(write));
    });
  } catch (error) {
    if (error instanceof DryRunRollback) {
      return error.report;
    }
    throw error;
  }
}

/** Defines `POST /admin/<formatName>/import`. */
export function defineImportRoute<
  Name extends keyof ValuesByFormat,
  Report extends ImportReport,
>(options: ImportRouteOptions<Name, Report>): Route {
  return defineRoute({
    method: 'post',
    path: `/admin/${options.formatName}/import`,
    summary: options.summary,
    auth: 'admin',
    query: importQuerySchema,
    headers: z.object({'content-type': z.string().default('text/csv')}),
    rawBody: {
      maxBytes: MAX_FILE_BYTES,
      contentTypes: [
        'text/csv',
        'text/tab-separated-values',
        XLSX_CONTENT_TYPE,
      ],
    },
    response: options.response as z.ZodType<ImportReport, ImportReport>,
    async handle({context, query, headers, rawBody}) {
      const file = describeUpload(rawBody, headers['content-type'], query);
      const isDryRun = query.dryRun ?? false;
      const runWrite = isDryRun ? previewWrite : writeCatalogue;
      return runExclusively(() =>
        parseInWorker(options.formatName, file, table =>
          runWrite(context, write =>
            options.importTable(write, table, isDryRun),
          ),
        ),
      );
    },
  });
}

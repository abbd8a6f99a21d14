import {readFile, stat} from 'node:fs/promises';
import type {ProductChange} from '../../modules/productImport/changes';
import type {ProductImportReport} from '../../modules/productImport/report';
import {createLimitError} from '../../modules/spreadsheets/errors';
import {MAX_FILE_BYTES} from '../../modules/spreadsheets/limits';
import type {ImportReport} from '../../modules/spreadsheets/report';
import {CliError} from '../CliError';
import {
  defineParameter,
  type CommandRequest,
  type CommandSpec,
} from '../command';
import {escapeControlCharacters, formatTable} from '../output';
import {showProgress} from '../progress';

const MAX_SHOWN_ROW_COUNT = 50;
const ISSUE_FIELDS = ['row', 'column', 'value', 'message'] as const;

type Report = ImportReport & Partial<ProductImportReport>;

async function uploadFile({
  client,
  url,
  fields: {file, ...params},
}: CommandRequest): Promise<Report> {
  if ((await stat(String(file))).size > MAX_FILE_BYTES) {
    throw new CliError(
      'refused',
      createLimitError(MAX_FILE_BYTES, 'bytes').message,
    );
  }
  const content = await readFile(String(file));
  const response = await showProgress(reportProgress =>
    client.post<Report>(url, content, {
      params,
      headers: {'Content-Type': 'application/octet-stream'},
      // The server reports nothing until it has finished, so its work is the second half of the bar.
      onUploadProgress: ({progress = 0}) =>
        reportProgress(
          progress / 2,
          progress < 1 ? 'uploading' : 'the server is processing the rows',
        ),
    }),
  );
  return response.data;
}

function describeChange({previousPrice, price, fields}: ProductChange): string {
  if (previousPrice === null) {
    return 'new';
  }
  const percent = (price / previousPrice - 1).toLocaleString('en', {
    style: 'percent',
    signDisplay: 'always',
    maximumFractionDigits: 1,
  });
  return fields
    .map(field => (field === 'price' ? `price ${percent}` : field))
    .join(', ');
}

function formatSection<Row extends object>(
  title: string,
  rows: readonly Row[],
  fields: readonly (keyof Row & string)[],
): string[] {
  const note =
    rows.length > MAX_SHOWN_ROW_COUNT
      ? ` (the first ${MAX_SHOWN_ROW_COUNT}; --json lists more)`
      : '';
  return rows.length > 0
    ? [
        `${title}${note}:`,
        formatTable(rows.slice(0, MAX_SHOWN_ROW_COUNT), fields),
      ]
    : [];
}

function formatReport(
  report: Report,
  {fields: {dryRun}}: CommandRequest,
): string {
  const {changes = [], warnings = [], errors, unknownColumns} = report;
  return [
    ...formatSection(
      'Changes, largest price drop first',
      dryRun
        ? changes.map(change => ({...change, change: describeChange(change)}))
        : [],
      ['row', 'code', 'name', 'previousPrice', 'price', 'change'],
    ),
    ...formatSection('Warnings', warnings, ISSUE_FIELDS),
    ...formatSection('Errors', errors, ISSUE_FIELDS),
    ...unknownColumns.map(
      column =>
        `Ignored the unknown column "${escapeControlCharacters(column)}".`,
    ),
    `${dryRun ? 'Dry run, nothing was changed. The import would give: ' : ''}` +
      `${report.createdCount} created, ${report.updatedCount} updated, ` +
      `${report.unchangedCount} unchanged, ${report.rejectedCount} rejected.`,
  ].join('\n');
}

export function defineImportCommand(
  resource: 'products' | 'stores',
): CommandSpec<Report> {
  return {
    name: 'import',
    description: `create and update ${resource} from a file`,
    route: `POST /admin/${resource}/import`,
    parameters: [
      defineParameter('<file>', 'file', 'a CSV, TSV or XLSX file'),
      defineParameter(
        '--dry-run',
        'dryRun',
        'show what would change, and change nothing',
      ),
      defineParameter(
        '--encoding <name>',
        'charset',
        'the code page of a file that is not Unicode, such as windows-1253',
      ),
      defineParameter('--sheet <name>', 'sheet', 'the XLSX sheet to read'),
    ],
    run: uploadFile,
    formatResult: formatReport,
    isPartial: report => report.rejectedCount > 0,
  };
}

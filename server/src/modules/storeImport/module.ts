import type {ServerModule} from '../serverModule';
import {defineImportRoute} from '../spreadsheets/importRoute';
import {importReportSchema} from '../spreadsheets/report';
import {importStores} from './service';

export const storeImportModule: ServerModule = {
  routes: [
    defineImportRoute({
      formatName: 'stores',
      summary:
        'Create and update stores, matched by name, address and city, from a CSV, TSV or XLSX file',
      response: importReportSchema,
      importTable: importStores,
    }),
  ],
};

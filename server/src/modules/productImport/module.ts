import type {ServerModule} from '../serverModule';
import {defineImportRoute} from '../spreadsheets/importRoute';
import {productImportReportSchema} from './report';
import {importProducts} from './service';

export const productImportModule: ServerModule = {
  routes: [
    defineImportRoute({
      formatName: 'products',
      summary:
        'Create and update products, matched by code, from a CSV, TSV or XLSX file',
      response: productImportReportSchema,
      importTable: importProducts,
    }),
  ],
};

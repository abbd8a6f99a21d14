import {z} from 'zod';
import {importReportSchema} from '../spreadsheets/report';
import {MAX_REPORTED_CHANGE_COUNT, productChangeSchema} from './changes';

export const productImportReportSchema = importReportSchema.extend({
  warnings: importReportSchema.shape.errors.describe(
    'Links that were left out of imported rows',
  ),
  changes: z
    .array(productChangeSchema)
    .max(MAX_REPORTED_CHANGE_COUNT)
    .describe('The largest price drops, by percentage, come first'),
});
export type ProductImportReport = z.output<typeof productImportReportSchema>;

import {z} from 'zod';
import {rowIssueSchema} from './errors';
import {MAX_REPORTED_ISSUE_COUNT} from './limits';

export const importReportSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  rejectedCount: z.int(),
  errors: z.array(rowIssueSchema).max(MAX_REPORTED_ISSUE_COUNT),
  unknownColumns: z.array(z.string()),
});
export type ImportReport = z.output<typeof importReportSchema>;

import {instantSchema} from '@voltagora/domain';
import {z} from 'zod';
import {createPage} from '../../db/paging';
import {defineRoute} from '../../http/route';
import {listAuditEntries} from './service';
import {auditEntries} from './tables';

const auditEntrySchema = z.object({
  id: z.int(),
  at: instantSchema,
  method: z.string(),
  path: z.string(),
  body: z.string().nullable(),
  outcome: z.enum(auditEntries.outcome.enumValues),
});

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/audit-entries',
    summary: 'List admin changes, newest first',
    auth: 'admin',
    query: z.object({
      cursor: z.coerce.number().int().positive().optional(),
      limit: z.coerce.number().int().min(1).max(500).default(50),
    }),
    response: z.object({
      entries: z.array(auditEntrySchema),
      nextCursor: z.string().nullable(),
    }),
    async handle({context, query: {cursor, limit}}) {
      const {rows, nextCursor} = createPage(
        await listAuditEntries(context.db, cursor, limit + 1),
        limit,
        row => row.id,
      );
      return {
        entries: rows.map(row => ({...row, at: row.at.toISOString()})),
        nextCursor,
      };
    },
  }),
];

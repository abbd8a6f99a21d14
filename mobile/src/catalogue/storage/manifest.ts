import {z} from 'zod';

export const MANIFEST_NAME = 'manifest';

const countSchema = z.int().min(0);

/** The root of the stored catalogue. Its size does not depend on the number of products. */
export const manifestSchema = z.object({
  /** Row ids in use, including those of deleted products. */
  rowCount: countSchema,
  productCount: countSchema,
  /** The lists that have been written; any other list is empty. */
  listNames: z.array(z.string()),
  /** Number of `journal:N` shards, whose row changes the stored indexes lack. */
  journalLength: countSchema,
  since: z.string().nullable(),
  cursor: z.string().nullable(),
  /** Products received since the last request without a cursor. */
  receivedCount: countSchema,
  /** Set while a full download replaces `rowCount` older rows; `seen:N` lists those in page N. */
  sweep: z.object({rowCount: countSchema, pageCount: countSchema}).nullable(),
  lastSyncAtMs: z.number().nullable(),
});
export type Manifest = z.output<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  rowCount: 0,
  productCount: 0,
  listNames: [],
  journalLength: 0,
  since: null,
  cursor: null,
  receivedCount: 0,
  sweep: null,
  lastSyncAtMs: null,
};

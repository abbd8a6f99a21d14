import {z} from 'zod';

const CURSOR_PATTERN = /^(\d{1,14})\.(\d{1,14})\.([!-~]{1,64})$/;

export interface SyncCursor {
  /** The revision that the first page fixed. */
  revision: Date;
  /** The sort key of the last product sent. */
  lastUpdatedAt: Date;
  lastId: string;
}

export function encodeSyncCursor({
  revision,
  lastUpdatedAt,
  lastId,
}: SyncCursor): string {
  return `${revision.getTime()}.${lastUpdatedAt.getTime()}.${lastId}`;
}

export const syncCursorSchema = z
  .string()
  .regex(CURSOR_PATTERN, 'must be the nextCursor of the previous page')
  .transform((text): SyncCursor => {
    const [, revisionMs, lastUpdatedAtMs, lastId = ''] =
      CURSOR_PATTERN.exec(text) ?? [];
    return {
      revision: new Date(Number(revisionMs)),
      lastUpdatedAt: new Date(Number(lastUpdatedAtMs)),
      lastId,
    };
  });

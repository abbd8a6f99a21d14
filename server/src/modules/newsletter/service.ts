import {isDeepStrictEqual} from 'node:util';
import {and, eq, lte, not} from 'drizzle-orm';
import {generateId} from '../../db/ids';
import {ApiError, requireFound} from '../../http/ApiError';
import {calculateStartsAt} from '../catalogue/retailerTime';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {queueBroadcastMessage} from '../notifications/queue';
import {listIssues, type AdminIssue} from './queries';
import {newsletterIssues} from './tables';

export interface NewsletterIssueInput {
  weekOf: string;
  title: string;
  html: string;
  /** A date, or a date and time. Without an offset it is in the retailer's time zone. */
  validFrom?: string | null;
}

/** Publishes each issue that has started. Its announcement commits with it, and so is sent once. */
export async function publishDueIssues(write: CatalogueWrite): Promise<void> {
  const {tx, now, revision} = write;
  const issues = await tx
    .update(newsletterIssues)
    .set({isPublished: true, updatedAt: revision})
    .where(
      and(
        not(newsletterIssues.isDeleted),
        not(newsletterIssues.isPublished),
        lte(newsletterIssues.startsAt, now),
      ),
    )
    .returning({id: newsletterIssues.id, title: newsletterIssues.title});
  for (const {id, title} of issues) {
    await queueBroadcastMessage(
      tx,
      {
        type: 'newsletter',
        title: 'This week’s newsletter',
        body: title,
        data: {issueId: id},
      },
      now,
    );
  }
  write.changedRowCount += issues.length;
}

async function getIssue(
  {tx, config}: CatalogueWrite,
  id: string,
): Promise<AdminIssue> {
  const [issue] = await listIssues(
    tx,
    config.publicUrl,
    eq(newsletterIssues.id, id),
  );
  return requireFound(issue, `newsletter issue ${id}`);
}

export async function createNewsletterIssue(
  write: CatalogueWrite,
  {validFrom, ...input}: NewsletterIssueInput,
): Promise<AdminIssue> {
  const id = generateId();
  await write.tx.insert(newsletterIssues).values({
    ...input,
    id,
    startsAt: calculateStartsAt(write, validFrom),
    updatedAt: write.revision,
  });
  await publishDueIssues(write);
  return getIssue(write, id);
}

/** A correction to a published issue is not announced again. */
export async function updateNewsletterIssue(
  write: CatalogueWrite,
  id: string,
  {validFrom, ...changes}: Partial<NewsletterIssueInput>,
): Promise<AdminIssue> {
  const isTarget = and(
    eq(newsletterIssues.id, id),
    not(newsletterIssues.isDeleted),
  );
  const [row] = await write.tx.select().from(newsletterIssues).where(isTarget);
  const issue = {...requireFound(row, `newsletter issue ${id}`), ...changes};
  if (validFrom !== undefined) {
    if (issue.isPublished) {
      throw new ApiError(
        'conflict',
        'validFrom cannot change once the issue is published',
      );
    }
    issue.startsAt = calculateStartsAt(write, validFrom);
  }
  if (!isDeepStrictEqual(issue, row)) {
    await write.tx
      .update(newsletterIssues)
      .set({...issue, updatedAt: write.revision})
      .where(isTarget);
    write.changedRowCount += 1;
    await publishDueIssues(write);
  }
  return getIssue(write, id);
}

import {
  instantSchema,
  newsletterIssueSchema,
  type NewsletterDocument,
  type NewsletterIssue,
} from '@voltagora/domain';
import {and, desc, eq, getTableColumns, not, type SQL} from 'drizzle-orm';
import type {z} from 'zod';
import type {QueryExecutor} from '../../db/database';
import {requireFound} from '../../http/ApiError';
import {
  getPublicationStatus,
  publicationStatusSchema,
} from '../catalogue/publicationStatus';
import {toAbsoluteUrl} from '../media/urls';
import {newsletterIssues} from './tables';

// A media path at the start of an attribute value or of a CSS url().
const MEDIA_REFERENCE_PATTERN = /(?<=["'(])\/media\//g;

export const adminIssueSchema = newsletterIssueSchema.extend({
  startsAt: instantSchema,
  status: publicationStatusSchema,
});
export type AdminIssue = z.output<typeof adminIssueSchema>;

/** Returns the published and scheduled issues that match `condition`, newest first. */
export async function listIssues(
  executor: QueryExecutor,
  publicUrl: string,
  condition?: SQL,
): Promise<AdminIssue[]> {
  const {html, isDeleted, ...columns} = getTableColumns(newsletterIssues);
  const rows = await executor
    .select(columns)
    .from(newsletterIssues)
    .where(and(not(isDeleted), condition))
    .orderBy(desc(columns.weekOf), desc(columns.startsAt));
  return rows.map(({isPublished, updatedAt, ...issue}) => ({
    ...issue,
    // The revision gives a corrected issue a new URL, since phones keep a copy of each URL.
    htmlUrl: `${publicUrl}/newsletter-issues/${issue.id}/html?revision=${updatedAt.getTime()}`,
    startsAt: issue.startsAt.toISOString(),
    status: getPublicationStatus(isPublished),
  }));
}

export async function listPublishedIssues(
  executor: QueryExecutor,
  publicUrl: string,
  condition?: SQL,
): Promise<NewsletterIssue[]> {
  const issues = await listIssues(
    executor,
    publicUrl,
    and(eq(newsletterIssues.isPublished, true), condition),
  );
  return issues.map(({startsAt, status, ...issue}) => issue);
}

/** Returns the HTML of a published issue, with absolute URLs in place of `/media/` paths. */
export async function getIssueHtml(
  executor: QueryExecutor,
  publicUrl: string,
  id: string,
): Promise<string> {
  const [issue] = await executor
    .select({html: newsletterIssues.html})
    .from(newsletterIssues)
    .where(
      and(
        eq(newsletterIssues.id, id),
        eq(newsletterIssues.isPublished, true),
        not(newsletterIssues.isDeleted),
      ),
    );
  return requireFound(issue, `newsletter issue ${id}`).html.replace(
    MEDIA_REFERENCE_PATTERN,
    path => toAbsoluteUrl(path, publicUrl),
  );
}

export async function getIssueDocument(
  executor: QueryExecutor,
  publicUrl: string,
  id: string,
): Promise<NewsletterDocument> {
  const [issue] = await listPublishedIssues(
    executor,
    publicUrl,
    eq(newsletterIssues.id, id),
  );
  return {
    ...requireFound(issue, `newsletter issue ${id}`),
    html: await getIssueHtml(executor, publicUrl, id),
  };
}

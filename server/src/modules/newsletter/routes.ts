import {
  createTextSchema,
  newsletterDocumentSchema,
  newsletterIssueSchema,
} from '@voltagora/domain';
import {z} from 'zod';
import {ContentReply} from '../../http/replies';
import {defineRoute} from '../../http/route';
import {
  calendarDateSchema,
  idParamsSchema,
  supportedYearCheck,
} from '../../http/validation';
import {deleteRow} from '../catalogue/deleteRows';
import {writeCatalogue} from '../catalogue/writeCatalogue';
import {
  adminIssueSchema,
  getIssueDocument,
  getIssueHtml,
  listIssues,
} from './queries';
import {createNewsletterIssue, updateNewsletterIssue} from './service';
import {newsletterIssues} from './tables';

const MAX_HTML_LENGTH = 500_000;
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src http: https: data:',
  'font-src https: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const issueInputSchema = z.strictObject({
  weekOf: calendarDateSchema,
  title: newsletterIssueSchema.shape.title,
  html: createTextSchema(MAX_HTML_LENGTH),
  validFrom: z
    .union(
      [z.iso.date(), z.iso.datetime({local: true, offset: true})],
      'must be an ISO date, or a date and time',
    )
    .check(supportedYearCheck)
    .nullish(),
});

export const newsletterRoutes = [
  // The app saves this JSON, because it cannot distinguish bare HTML from a captive portal's page.
  defineRoute({
    method: 'get',
    path: '/newsletter-issues/:id',
    summary: 'Get a published newsletter issue with its HTML',
    auth: 'none',
    params: idParamsSchema,
    response: newsletterDocumentSchema,
    handle: ({context: {db, config}, params}) =>
      getIssueDocument(db, config.publicUrl, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/newsletter-issues/:id/html',
    summary: 'Get the HTML of a published newsletter issue',
    auth: 'none',
    params: idParamsSchema,
    responseContentType: 'text/html',
    handle: async ({context: {db, config}, params}) =>
      new ContentReply(
        'text/html',
        await getIssueHtml(db, config.publicUrl, params.id),
        {
          'Content-Security-Policy': CONTENT_SECURITY_POLICY,
        },
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/newsletter-issues',
    summary: 'List published and scheduled newsletter issues',
    auth: 'admin',
    response: z.object({newsletterIssues: z.array(adminIssueSchema)}),
    handle: async ({context: {db, config}}) => ({
      newsletterIssues: await listIssues(db, config.publicUrl),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/newsletter-issues',
    summary:
      'Publish and announce a newsletter issue, or schedule it for validFrom',
    auth: 'admin',
    body: issueInputSchema,
    response: adminIssueSchema,
    status: 201,
    handle: ({context, body}) =>
      writeCatalogue(context, write => createNewsletterIssue(write, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/newsletter-issues/:id',
    summary: 'Correct or reschedule a newsletter issue',
    auth: 'admin',
    params: idParamsSchema,
    body: issueInputSchema.partial(),
    response: adminIssueSchema,
    handle: ({context, params, body}) =>
      writeCatalogue(context, write =>
        updateNewsletterIssue(write, params.id, body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/newsletter-issues/:id',
    summary: 'Delete a newsletter issue',
    auth: 'admin',
    params: idParamsSchema,
    handle: ({context, params}) =>
      writeCatalogue(context, write =>
        deleteRow(write, newsletterIssues, params.id),
      ),
  }),
];

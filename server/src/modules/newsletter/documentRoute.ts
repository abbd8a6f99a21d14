import {newsletterDocumentSchema} from '@voltagora/domain';
import {eq} from 'drizzle-orm';
import {requireFound} from '../../http/ApiError';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {getIssueHtml, listPublishedIssues} from './queries';
import {newsletterIssues} from './tables';

// The app saves this JSON, because it cannot distinguish bare HTML from a captive portal's page.
export const newsletterDocumentRoute = defineRoute({
  method: 'get',
  path: '/newsletter-issues/:id',
  summary: 'Get a published newsletter issue with its HTML',
  auth: 'none',
  params: idParamsSchema,
  response: newsletterDocumentSchema,
  handle: async ({context: {db, config}, params: {id}}) => {
    const [issue] = await listPublishedIssues(
      db,
      config.publicUrl,
      eq(newsletterIssues.id, id),
    );
    return {
      ...requireFound(issue, `newsletter issue ${id}`),
      html: await getIssueHtml(db, config.publicUrl, id),
    };
  },
});

import {
  newsletterDocumentSchema,
  type NewsletterDocument,
} from '@voltagora/domain';
import type {AppServices} from '../runtime';
import {hasErrorCode} from './apiError';
import {baseApi} from './baseApi';

interface IssueRequest {
  issueId: string;
  /** The `htmlUrl` in the local catalogue, which changes when the issue is corrected. */
  htmlUrl: string | undefined;
}

/** Returns the FileSystem path of the offline copy of an issue. */
export function getIssuePath(issueId: string): string {
  return `newsletter/${issueId}.json`;
}

/** Returns the offline copy while it is current, and also when the server is unreachable. */
async function loadIssue(
  {issueId, htmlUrl}: IssueRequest,
  {platform: {fileSystem}, sendRequest, toasts}: AppServices,
): Promise<NewsletterDocument> {
  const path = getIssuePath(issueId);
  const savedIssue = await fileSystem
    .readTextFile(path)
    .then(text => newsletterDocumentSchema.parse(JSON.parse(text)))
    .catch(() => null);
  if (savedIssue && savedIssue.htmlUrl === htmlUrl) {
    return savedIssue;
  }
  try {
    const issue = await sendRequest({
      method: 'GET',
      route: '/newsletter-issues/:issueId',
      pathParameters: {issueId},
      schema: newsletterDocumentSchema,
    });
    await fileSystem.writeTextFile(path, JSON.stringify(issue)).catch(() =>
      toasts.showToast({
        type: 'error',
        message:
          'Your phone’s storage is full, so this issue won’t open offline.',
      }),
    );
    return issue;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      await fileSystem.removePath(path);
    } else if (savedIssue) {
      return savedIssue;
    }
    throw error;
  }
}

export const newsletterApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNewsletterIssue: build.query<NewsletterDocument, IssueRequest>({
      queryFn: (request, {extra}) =>
        loadIssue(request, extra as AppServices).then(
          data => ({data}),
          (error: unknown) => ({error}),
        ),
      // The file is the cache.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useGetNewsletterIssueQuery} = newsletterApi;

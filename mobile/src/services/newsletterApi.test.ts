import {beforeEach, expect, it} from '@jest/globals';
import {createErrorResponse} from '../features/testing/FakeShopServer';
import {
  FAULTS,
  launchTestApp,
  type Fault,
  type TestApp,
} from '../features/testing/launchTestApp';
import {getIssuePath, newsletterApi} from './newsletterApi';

let app: TestApp;

function buildIssue(revision: number) {
  return {
    id: 'winter',
    weekOf: '2030-01-07',
    title: 'Winter',
    htmlUrl: `https://shop.example/html?revision=${revision}`,
    html: `revision ${revision}`,
  };
}

function respondWithRevision(revision: number): Fault {
  return () => ({status: 200, data: buildIssue(revision)});
}

async function loadHtml(listedRevision: number, fault: Fault) {
  app.injectFault('GET /newsletter-issues/winter', fault);
  const request = {
    issueId: 'winter',
    htmlUrl: buildIssue(listedRevision).htmlUrl,
  };
  const query = newsletterApi.endpoints.getNewsletterIssue.initiate(request, {
    forceRefetch: true,
  });
  return (await app.store.dispatch(query).unwrap()).html;
}

beforeEach(async () => {
  app = await launchTestApp();
  await loadHtml(1, respondWithRevision(1));
});

it('keeps the saved copy until a corrected issue has arrived', async () => {
  expect(await loadHtml(2, FAULTS.loginPage)).toBe('revision 1');
  expect(await loadHtml(2, respondWithRevision(2))).toBe('revision 2');
  expect(await loadHtml(2, FAULTS.lostRequest)).toBe('revision 2');
});

it('downloads an issue again when its copy is truncated', async () => {
  app.platform.fileSystem.files.set(getIssuePath('winter'), '{"id":"win');
  expect(await loadHtml(1, respondWithRevision(1))).toBe('revision 1');
});

it('removes the copy of a withdrawn issue', async () => {
  await expect(
    loadHtml(2, () => createErrorResponse('not_found')),
  ).rejects.toMatchObject({code: 'not_found'});
  expect(app.platform.fileSystem.files.size).toBe(0);
});

import {expect, test} from 'vitest';
import {getCataloguePage, getRevision} from '../../testing/catalogueClient';
import {registerDevice} from '../../testing/deviceFixtures';
import {
  startServerForFile,
  startServerForTest,
} from '../../testing/serverLifecycle';
import {applyCatalogueSchedule} from '../catalogue/schedule';

const server = await startServerForFile();

async function postIssue(overrides = {}) {
  const input = {
    weekOf: '2030-01-07',
    title: 'Winter sale',
    html: '<h1>Προσφορές</h1>',
    ...overrides,
  };
  return (
    await server.admin.post('/admin/newsletter-issues').send(input).expect(201)
  ).body;
}

test('serves an issue with scripts forbidden and absolute media URLs', async () => {
  const issue = await postIssue({
    html: '<img src="/media/a.webp"><img src="https://cdn.example/media/b.webp">Ω',
  });

  const response = await fetch(issue.htmlUrl);

  expect(response.headers.get('Content-Type')).toBe('text/html; charset=utf-8');
  expect(response.headers.get('Content-Security-Policy')).toContain(
    "script-src 'none'",
  );
  expect(await response.text()).toBe(
    `<img src="${server.url}/media/a.webp"><img src="https://cdn.example/media/b.webp">Ω`,
  );
});

test('serves a published issue as JSON, and returns 404 for a scheduled one', async () => {
  const {status, startsAt, ...issue} = await postIssue();
  const scheduledIssue = await postIssue({validFrom: '2999-01-01'});

  await server.api
    .get(`/newsletter-issues/${issue.id}`)
    .expect(200, {...issue, html: '<h1>Προσφορές</h1>'});
  await server.api.get(`/newsletter-issues/${scheduledIssue.id}`).expect(404);
});

test('gives a corrected issue a new htmlUrl without a second announcement', async () => {
  const device = await registerDevice(server);
  const issue = await postIssue();
  const path = `/admin/newsletter-issues/${issue.id}`;
  const since = await getRevision(server);

  await server.admin.patch(path).send({title: issue.title}).expect(200, issue);
  await server.admin.patch(path).send({validFrom: '2999-01-01'}).expect(409);
  await server.admin.patch(path).send({html: '<p>Corrected</p>'}).expect(200);

  const [corrected] = (await getCataloguePage(server, {since}))
    .newsletterIssues;
  expect(corrected.htmlUrl).not.toBe(issue.htmlUrl);
  expect(await device.listMessages()).toMatchObject([
    {type: 'newsletter', body: issue.title, data: {issueId: issue.id}},
  ]);
});

test('withdraws a deleted issue', async () => {
  const issue = await postIssue();
  const since = await getRevision(server);

  await server.admin.delete(`/admin/newsletter-issues/${issue.id}`).expect(204);

  expect((await fetch(issue.htmlUrl)).status).toBe(404);
  expect(
    (await getCataloguePage(server, {since})).deletedIds.newsletterIssues,
  ).toEqual([issue.id]);
});

test('publishes and announces a scheduled issue once when two instances run the schedule', async () => {
  const secondServer = await startServerForTest({database: server.database});
  const device = await registerDevice(server);
  const since = await getRevision(server);
  const issue = await postIssue({validFrom: '2090-01-07T09:30'});
  expect(issue).toMatchObject({
    status: 'scheduled',
    startsAt: '2090-01-07T07:30:00.000Z',
  });
  expect((await fetch(issue.htmlUrl)).status).toBe(404);
  expect((await getCataloguePage(server, {since})).newsletterIssues).toEqual(
    [],
  );
  expect(await device.listMessages()).toEqual([]);

  await Promise.all(
    [server, secondServer].map(({context}) =>
      applyCatalogueSchedule({
        ...context,
        getNow: () => new Date(issue.startsAt),
      }),
    ),
  );

  expect(
    (await getCataloguePage(server, {since})).newsletterIssues,
  ).toMatchObject([{id: issue.id}]);
  expect(await device.listMessages()).toMatchObject([
    {data: {issueId: issue.id}},
  ]);
});

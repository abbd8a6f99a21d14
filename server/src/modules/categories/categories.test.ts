import {expect, test} from 'vitest';
import {getCataloguePage, getRevision} from '../../testing/catalogueClient';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';
import {writeCatalogue} from '../catalogue/writeCatalogue';
import {ensureCategoryPaths} from './paths';

const server = await startServerForFile();
const {admin, context} = server;

async function postCategory(name, parentId = null) {
  return (
    await admin.post('/admin/categories').send({name, parentId}).expect(201)
  ).body;
}

test('matches a path whatever its case and spacing, and creates only what is missing', async () => {
  const root = await postCategory('TV & Audio');
  const since = await getRevision(server);

  const ids = await writeCatalogue(context, write =>
    ensureCategoryPaths(write, [
      ['tv  & audio', 'Cables'],
      ['TV & AUDIO', 'cables'],
      ['Cables'],
    ]),
  );

  const {categories} = await getCataloguePage(server, {since});
  expect(ids[1]).toBe(ids[0]);
  expect(
    Object.fromEntries(
      categories.map(category => [category.id, category.parentId]),
    ),
  ).toEqual({[ids[0]]: root.id, [ids[2]]: null});
});

test('refuses a cycle, an unknown parent, a path separator and a duplicate sibling', async () => {
  const root = await postCategory('Computing');
  const child = await postCategory('Laptops', root.id);
  const expectedRevision = await getRevision(server);

  for (const changes of [
    {parentId: root.id},
    {parentId: child.id},
    {parentId: 'unknown'},
    {name: 'A > B'},
  ]) {
    await admin.patch(`/admin/categories/${root.id}`).send(changes).expect(400);
  }
  await admin
    .post('/admin/categories')
    .send({name: 'LAPTOPS', parentId: root.id})
    .expect(409);
  await admin
    .patch(`/admin/categories/${child.id}`)
    .send({name: 'Laptops'})
    .expect(200, child);

  expect(await getRevision(server)).toBe(expectedRevision);
});

test('deletes a category only once it is empty', async () => {
  const root = await postCategory('Gaming');
  const child = await postCategory('Consoles', root.id);
  const product = await saveProduct(context, {categoryId: child.id});
  const since = await getRevision(server);
  await admin.delete(`/admin/categories/${root.id}`).expect(409);
  await admin.delete(`/admin/categories/${child.id}`).expect(409);

  await admin.delete(`/admin/products/${product.id}`).expect(204);
  await admin.delete(`/admin/categories/${child.id}`).expect(204);
  await admin.patch(`/admin/categories/${root.id}`).send({sort: 3}).expect(200);

  expect(await getCataloguePage(server, {since})).toMatchObject({
    categories: [{...root, sort: 3}],
    deletedIds: {categories: [child.id]},
  });
});

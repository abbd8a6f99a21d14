import {expect, it} from '@jest/globals';
import {encodeMoneyFields} from '@voltagora/domain';
import {buildPage, buildProduct} from '../catalogue/testing/fixtures';
import {createCatalogueRemote} from './catalogueRemote';

function fetchPageOf(wireProducts) {
  const remote = createCatalogueRemote(async ({schema}) =>
    schema!.parse(buildPage({products: wireProducts})),
  );
  return remote.fetchPage(
    {since: null, cursor: null},
    new AbortController().signal,
  );
}

it('decodes the products of a page, whatever their spec keys', async () => {
  const products = [
    buildProduct('1', {specs: {constructor: 'Norvik', toString: 'Yes'}}),
  ];
  const page = await fetchPageOf(products.map(encodeMoneyFields));
  expect(page.products).toEqual(products);
});

it('rejects with invalid_response when one product is outside the contract', async () => {
  await expect(fetchPageOf([{id: '1'}])).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

import {describe, expect, it} from '@jest/globals';
import {buildCategory, buildOffer, buildProduct} from '../testing/fixtures';
import {createSyncedRepository} from '../testing/testRepository';

describe('offer list', () => {
  it('has only the offers that set a price, newest first and by top-level category', async () => {
    const lowestOffer = buildOffer('laptop', {
      id: 'lowest',
      offerPriceCents: 4000,
    });
    const newestOffer = buildOffer('tv', {
      startsAt: '2030-01-09T00:00:00.000Z',
    });
    const {repository} = await createSyncedRepository({
      categories: [
        buildCategory('computing'),
        buildCategory('laptops', {parentId: 'computing'}),
        buildCategory('general'),
        buildCategory('video'),
      ],
      products: [
        buildProduct('laptop', {categoryId: 'laptops'}),
        buildProduct('tv', {categoryId: 'video'}),
        buildProduct('reduced', {priceCents: 5000}),
        buildProduct('ended'),
      ],
      webOffers: [
        buildOffer('laptop'),
        lowestOffer,
        newestOffer,
        buildOffer('reduced', {offerPriceCents: 5000}),
        buildOffer('ended', {expiresAt: '2030-01-02T00:00:00.000Z'}),
        buildOffer('missing'),
      ],
    });
    expect(await repository.getOffers()).toEqual([newestOffer, lowestOffer]);
    expect(await repository.getOfferCategories()).toEqual([
      {id: 'computing', name: 'computing', offers: [lowestOffer]},
      {id: 'video', name: 'video', offers: [newestOffer]},
    ]);
    await repository.close();
  });
});

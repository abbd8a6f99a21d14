import {convertEurosToCents} from '@voltagora/domain';
import type {ServerContext} from '../../server/src/context';
import {writeCatalogue} from '../../server/src/modules/catalogue/writeCatalogue';
import {createWebOffer} from '../../server/src/modules/offers/service';
import {getDemoProduct} from './catalogue/demoProducts';
import {DEMO_OFFERS} from './catalogue/highlights';
import {backdateContext, getShopTime} from './dates';

/** Publishes each offer at its past start, so the server derives its reference price. */
export async function seedOffers(context: ServerContext): Promise<void> {
  const now = getShopTime(context);
  for (const offer of DEMO_OFFERS.toReversed()) {
    const [productName, title, offerPrice, ageDays, remainingDays] = offer;
    await writeCatalogue(
      backdateContext(context, now.minus({days: ageDays})),
      write =>
        createWebOffer(write, {
          productId: getDemoProduct(productName).id,
          title,
          offerPriceCents: convertEurosToCents(offerPrice),
          validUntil: now.plus({days: remainingDays}).toFormat('yyyy-MM-dd'),
        }),
    );
  }
}

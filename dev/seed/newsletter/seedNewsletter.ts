import assert from 'node:assert';
import type {ServerContext} from '../../../server/src/context';
import {writeCatalogue} from '../../../server/src/modules/catalogue/writeCatalogue';
import {createNewsletterIssue} from '../../../server/src/modules/newsletter/service';
import {matchPricePointsFrom} from '../../../server/src/modules/prices/service';
import {pricePoints} from '../../../server/src/modules/prices/tables';
import {getDemoProduct, type DemoProduct} from '../catalogue/demoProducts';
import {backdateContext, getShopTime} from '../dates';
import {DEMO_ISSUES} from './issues';
import {renderIssue} from './renderIssue';

/** Returns the product with the effective price that it had at `getNow()`. */
async function loadPricedProduct(
  {db, getNow}: ServerContext,
  name: string,
): Promise<DemoProduct> {
  const product = getDemoProduct(name);
  const [point] = await db
    .select()
    .from(pricePoints)
    .where(matchPricePointsFrom(product.id, getNow()))
    .orderBy(pricePoints.at);
  assert(point, `product "${name}" has no price history`);
  return {...product, priceCents: point.priceCents};
}

export async function seedNewsletter(context: ServerContext): Promise<void> {
  const now = getShopTime(context);
  for (const [ageWeeks, issue] of [...DEMO_ISSUES.entries()].reverse()) {
    const sentAt = now.minus({weeks: ageWeeks});
    const pastContext = backdateContext(context, sentAt);
    const html = renderIssue(
      issue,
      await loadPricedProduct(pastContext, issue.coverProductName),
      await Promise.all(
        issue.productNames.map(name => loadPricedProduct(pastContext, name)),
      ),
    );
    const weekOf = sentAt.startOf('week').toFormat('yyyy-MM-dd');
    await writeCatalogue(pastContext, write =>
      createNewsletterIssue(write, {weekOf, title: issue.title, html}),
    );
  }
}

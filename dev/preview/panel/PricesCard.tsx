import {
  convertEurosToCents,
  formatPrice,
  type Product,
} from '@voltagora/domain';
import {useState, type ReactElement} from 'react';
import {formatProductLink} from '../../../mobile/src/utils/deepLinks';
import {KNOWN_PRODUCTS} from '../../seed/knownProducts';
import {Button, Card} from './controls';
import {admin} from './serverAccess';

function renderNewsletter(title: string, product: Product): string {
  const page = document.implementation.createHTMLDocument(title);
  page.body.style.cssText =
    'font: 16px/1.5 sans-serif; padding: 16px; background: white';
  page.body.append(
    Object.assign(page.createElement('h1'), {textContent: title}),
    Object.assign(page.createElement('a'), {
      href: formatProductLink(product.id),
      textContent: 'See it in the app',
    }),
  );
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

export function PricesCard(): ReactElement {
  const [code, setCode] = useState<string>(KNOWN_PRODUCTS.flagship.code);
  const [priceText, setPriceText] = useState('799.00');
  const price = Number(priceText);
  const formattedPrice = formatPrice(convertEurosToCents(price));

  async function changePrice(): Promise<string> {
    const {id, name} = await admin.getProductByCode(code);
    await admin.updateProduct(id, {price});
    return `${name} now costs ${formattedPrice}.`;
  }

  async function publishOffer(): Promise<string> {
    const {id, name, priceCents} = await admin.getProductByCode(code);
    if (convertEurosToCents(price) >= priceCents) {
      throw new Error(
        `An offer shows only below the price of ${formatPrice(priceCents)}.`,
      );
    }
    await admin.publishOffer({productId: id, title: name, offerPrice: price});
    return `${name} is on offer at ${formattedPrice} for a week.`;
  }

  async function publishNewsletter(): Promise<string> {
    const product = await admin.getProductByCode(code);
    const title = `This week: ${product.name}`;
    await admin.publishNewsletter({
      title,
      html: renderNewsletter(title, product),
    });
    return `Published “${title}”.`;
  }

  return (
    <Card title="Prices and offers" icon="tag-outline">
      <label className="field">
        <span>Product code</span>
        <input
          list="product-codes"
          value={code}
          onChange={event => setCode(event.target.value)}
        />
      </label>
      <datalist id="product-codes">
        {Object.values(KNOWN_PRODUCTS).map(product => (
          <option
            key={product.code}
            value={product.code}
            label={product.name}
          />
        ))}
      </datalist>
      <label className="field">
        <span>Price in €</span>
        <input
          type="number"
          min="0.01"
          step="0.01"
          value={priceText}
          onChange={event => setPriceText(event.target.value)}
        />
      </label>
      <Button variant="primary" onPress={changePrice}>
        Change price
      </Button>
      <div className="row">
        <Button onPress={publishOffer}>Publish offer</Button>
        <Button onPress={publishNewsletter}>Publish newsletter</Button>
      </div>
    </Card>
  );
}

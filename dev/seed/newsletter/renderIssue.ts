import {formatPrice} from '@voltagora/domain';
import escapeHtml from 'escape-html';
import {getMainImage, type DemoProduct} from '../catalogue/demoProducts';
import type {DemoIssue} from './issues';

const STYLES = `
:root{color-scheme:light dark;--background:#F8FAFC;--surface:#FFF;--border:#E2E8F0;--text:#0F172A;--secondary:#5B6B82;--accent:#4F46E5;--tint:#EEF2FF}
@media (prefers-color-scheme:dark){:root{--background:#0F172A;--surface:#1E293B;--border:#334155;--text:#F1F5F9;--secondary:#94A3B8;--accent:#A5B4FC;--tint:#312E81}}
*{box-sizing:border-box;margin:0}
body{max-width:680px;margin:auto;padding:16px;background:var(--background);color:var(--text);font:15px/1.5 Inter,-apple-system,Roboto,Helvetica,Arial,sans-serif}
a{color:var(--accent)}
img{display:block;width:100%;aspect-ratio:1}
header{padding:24px 20px;border-radius:24px;color:#FFF;text-align:center}
header img{max-width:240px;margin:4px auto}
header a{display:block;max-width:320px;margin:12px auto 0;padding:13px;border-radius:16px;background:#FFF;color:#0F172A;font-weight:800;text-decoration:none}
h1{margin:8px 0 10px;font-size:28px;font-weight:900;line-height:1.12;letter-spacing:-.02em}
h2{margin:28px 0 12px;font-size:18px;font-weight:800}
.label{font-size:11px;font-weight:700;letter-spacing:.1em;text-transform:uppercase}
.products{display:grid;grid-template-columns:repeat(2,1fr);gap:12px}
@media (min-width:600px){.products{grid-template-columns:repeat(4,1fr)}}
.products a{display:flex;flex-direction:column;gap:8px;padding:10px;border:1px solid var(--border);border-radius:16px;background:var(--surface);color:inherit;font-size:14px;font-weight:700;line-height:1.3;text-decoration:none}
.products img{padding:8px;border-radius:12px;background:#F1F5F9}
.products strong{margin-top:auto;color:var(--accent);font-size:16px;font-weight:900}
aside{margin-top:24px;padding:20px;border-radius:16px;background:var(--tint)}
aside .label{color:var(--accent)}
aside h2{margin:4px 0}
footer{padding:16px 8px 24px;color:var(--secondary);font-size:13px;text-align:center}
footer a{display:inline-block;padding:12px;font-size:15px;font-weight:700}`;

function renderImage(product: DemoProduct): string {
  const data = Buffer.from(getMainImage(product)).toString('base64');
  return `<img alt="" src="data:image/svg+xml;base64,${data}">`;
}

function renderProductLink({id}: DemoProduct, content: string): string {
  return `<a href="voltagora://product/${id}">${content}</a>`;
}

function renderProductCard(product: DemoProduct): string {
  return renderProductLink(
    product,
    `${renderImage(product)}<span>${escapeHtml(product.name)}</span><strong>${formatPrice(product.priceCents)}</strong>`,
  );
}

/** Returns a page without scripts or remote resources, so that a saved copy reads offline. */
export function renderIssue(
  issue: DemoIssue,
  coverProduct: DemoProduct,
  products: DemoProduct[],
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(issue.title)}</title>
<style>${STYLES}</style>
</head>
<body>
<header style="background:linear-gradient(160deg,${issue.coverColours.join(',')})">
  <p class="label">Voltagora Weekly</p>
  <h1>${escapeHtml(issue.title)}</h1>
  <p>${escapeHtml(issue.introduction)}</p>
  ${renderImage(coverProduct)}
  <strong>${escapeHtml(coverProduct.name)}</strong>
  ${renderProductLink(coverProduct, `See it for ${formatPrice(coverProduct.priceCents)}`)}
</header>
<main>
  <h2>${escapeHtml(issue.productsHeading)}</h2>
  <div class="products">${products.map(renderProductCard).join('')}</div>
  <aside>
    <p class="label">Tip of the week</p>
    <h2>${escapeHtml(issue.tip.title)}</h2>
    <p>${escapeHtml(issue.tip.text)}</p>
  </aside>
</main>
<footer>
  <a href="https://voltagora.example/guides">Read our buying guides</a>
  <p>Prices include VAT and were correct when sent.</p>
</footer>
</body>
</html>`;
}

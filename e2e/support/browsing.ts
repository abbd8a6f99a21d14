import type {Product} from '@voltagora/domain';
import type {Locator} from 'playwright-core';
import {expect, type App} from './fixtures';

/** Waits until the first sync has downloaded and indexed the whole catalogue. */
export async function waitForCatalogue(app: App) {
  await expect(
    app.getByRole('heading', {name: 'Shop by Category'}),
  ).toBeVisible();
  await expect(app.getByRole('progressbar')).toHaveCount(0);
}

/** Matches the cards and rows that open a product. */
export function getProductButtons(scope: App | Locator) {
  return scope.getByRole('button', {name: /, €[\d,.]+, /});
}

export async function readProductNames(scope: App | Locator) {
  const labels = await getProductButtons(scope).evaluateAll(buttons =>
    buttons
      .map(button => ({
        label: button.ariaLabel!,
        box: button.getBoundingClientRect(),
      }))
      .sort(
        (left, right) => left.box.y - right.box.y || left.box.x - right.box.x,
      )
      .map(({label}) => label),
  );
  return labels.map(label => label.split(', €')[0]!);
}

export async function openCategory(app: App, path: string[]) {
  await app.openTab('Catalogue');
  for (const name of path) {
    await app.getByRole('button', {name: new RegExp(`^${name}, \\d`)}).click();
    await expect(app.getByRole('heading', {name, exact: true})).toBeVisible();
  }
}

export async function searchProducts(app: App, text: string) {
  if (!(await app.getByRole('searchbox').isVisible())) {
    await app.pressButton('Search products or codes');
  }
  await app.getByRole('searchbox').fill(text);
}

export async function expectProductDetail(
  app: App,
  {name}: Pick<Product, 'name'>,
) {
  await expect(app.getByRole('heading', {name, exact: true})).toBeVisible();
}

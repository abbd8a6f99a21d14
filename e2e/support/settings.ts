import type {KnownProduct} from '../../dev/seed/knownProducts';
import {expectProductDetail} from './browsing';
import {expect, type App} from './fixtures';

export function getSwitch(app: App, title: string) {
  return app.getByRole('switch', {name: new RegExp(`^${title}`)});
}

export function pressDialogButton(app: App, name: string | RegExp) {
  return app
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

export function expectToast(app: App, text: string) {
  return expect(app.getByRole('alert')).toContainText(text);
}

export function expectLastOpenedUrl(app: App, url: string) {
  return expect
    .poll(async () => (await app.device.getState()).openedUrls.at(-1))
    .toBe(url);
}

/** Presses the heart on each Product Detail, and returns to the current screen. */
export async function toggleFavourites(app: App, products: KnownProduct[]) {
  for (const product of products) {
    await app.openProduct(product.code);
    await expectProductDetail(app, product);
    await app.getByRole('checkbox', {name: 'Favourite', exact: true}).click();
    await app.pressButton('Back');
  }
}

/** Leaves a screen that was opened from More, and opens the row `title`. */
export async function switchMoreRow(app: App, title: string) {
  await app.pressButton('Back');
  await app.pressButton(new RegExp(`^${title}`));
}

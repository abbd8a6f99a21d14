import path from 'node:path';
import type {Browser, Page} from 'playwright-core';
import {test as baseTest} from 'vitest';
import type {CameraBarcode} from './barcodeVideo';
import {collectConsoleProblems} from './consoleProblems';
import {CACHE_DIRECTORY} from './directories';
import {launchTestChromium} from './launchChromium';
import {createPhonePage, launchApp, type App, type AppOptions} from './openApp';
import {saveFailureReport} from './screenshots';
import {startShop, type Shop} from './startShop';

export {expect} from './expect';
export type {App, AppOptions, Shop};

interface Fixtures {
  /** The tests of one file share the server and its database. */
  shop: Shop;
  browser: Browser;
  /** Patterns of the console errors that the test causes on purpose. */
  expectedConsoleErrors: RegExp[];
  /** Opens a blank page whose console errors and warnings fail the test. */
  openPage(options?: AppOptions): Promise<Page>;
  /** Installs the app on a new phone and waits for its tabs. */
  openApp(options?: AppOptions): Promise<App>;
}

async function launchChromiumWithCamera(barcode: CameraBarcode) {
  const {writeBarcodeVideo} = await import('./barcodeVideo');
  const videoPath = path.join(
    CACHE_DIRECTORY,
    `camera-${process.env.VITEST_POOL_ID}.y4m`,
  );
  await writeBarcodeVideo(barcode, videoPath);
  return launchTestChromium(videoPath);
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend<Fixtures>({
  shop: [
    async ({}, use) => {
      const shop = await startShop();
      await use(shop);
      await shop.close();
    },
    {scope: 'file'},
  ],
  browser: [
    async ({}, use) => {
      const browser = await launchTestChromium();
      await use(browser);
      await browser.close();
    },
    {scope: 'file'},
  ],
  expectedConsoleErrors: ({}, use) => use([]),
  openPage: async ({shop, browser, expectedConsoleErrors, task}, use) => {
    const phones: {page: Page; owner: Browser; problems: string[]}[] = [];
    await use(async (options = {}) => {
      const owner = options.cameraBarcode
        ? await launchChromiumWithCamera(options.cameraBarcode)
        : browser;
      const page = await createPhonePage(owner, shop, options);
      phones.push({page, owner, problems: collectConsoleProblems(page)});
      return page;
    });

    const problems = phones
      .flatMap(phone => phone.problems)
      .filter(
        text => !expectedConsoleErrors.some(pattern => pattern.test(text)),
      );
    for (const [phoneIndex, {page, owner}] of phones.entries()) {
      if (task.result?.state === 'fail') {
        await saveFailureReport(page, `${task.name}-${phoneIndex}`);
      }
      await (owner === browser ? page.context() : owner).close();
    }
    shop.restoreServer();
    if (problems.length > 0) {
      throw new Error(
        `Unexpected console output:\n${[...new Set(problems)].join('\n\n')}`,
      );
    }
  },
  openApp: ({shop, openPage}, use) =>
    use(async (options = {}) =>
      launchApp(await openPage(options), shop, options),
    ),
});

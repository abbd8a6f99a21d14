import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {SCREENSHOT_DIRECTORY} from './directories';

export type ColorScheme = 'light' | 'dark';

export interface ScreenshotOptions {
  colorSchemes?: ColorScheme[];
  /** Viewport widths, such as `[320, 390, 768]`. Defaults to the current width. */
  widths?: number[];
}

/** Waits until fonts and images have loaded and the DOM is still, or for 3 s if it keeps changing. */
export async function waitForStablePage(page: Page) {
  await page.evaluate(async () => {
    const deadline = performance.now() + 3000;
    let stillFrameCount = 0;
    const observer = new MutationObserver(() => (stillFrameCount = 0));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (stillFrameCount < 6 && performance.now() < deadline) {
      await new Promise(requestAnimationFrame);
      const isBusy =
        document.fonts.status === 'loading' ||
        document
          .getAnimations()
          .some(({playState}) => playState === 'running') ||
        [...document.images].some(image => {
          const {top, left} = image.getBoundingClientRect();
          return !image.complete && top < innerHeight && left < innerWidth;
        });
      stillFrameCount = isBusy ? 0 : stillFrameCount + 1;
    }
    observer.disconnect();
  });
}

/** With SCREENSHOTS=1, writes `.cache/screenshots/NAME-WIDTH-SCHEME.png`; otherwise does nothing. */
export async function saveScreenshots(
  page: Page,
  name: string,
  {colorSchemes = ['light', 'dark'], widths}: ScreenshotOptions = {},
) {
  if (!process.env.SCREENSHOTS) {
    return;
  }
  const viewport = page.viewportSize()!;
  const wasDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  for (const width of widths ?? [viewport.width]) {
    await page.setViewportSize({...viewport, width});
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({colorScheme});
      await waitForStablePage(page);
      const fileName = `${name}-${width}-${colorScheme}.png`;
      await page.screenshot({path: path.join(SCREENSHOT_DIRECTORY, fileName)});
    }
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme: wasDark ? 'dark' : 'light'});
}

/** Saves a screenshot and the accessibility tree of a failed test's page. */
export async function saveFailureReport(page: Page, testName: string) {
  const basePath = path.join(
    SCREENSHOT_DIRECTORY,
    'failures',
    testName.replace(/\W+/g, '-').slice(-100),
  );
  await page.screenshot({path: `${basePath}.png`});
  await writeFile(
    `${basePath}.yaml`,
    await page.locator('body').ariaSnapshot(),
  );
  console.error(`Page at failure: ${basePath}.png and .yaml`);
}

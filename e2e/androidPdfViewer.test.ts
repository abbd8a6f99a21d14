import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {chromium, type Browser, type Page} from 'playwright-core';
import {afterAll, beforeAll, test} from 'vitest';
import {expect} from './support/expect';
import {findChromium} from './support/launchChromium';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PAGE_COUNT = 12;

let browser: Browser;
let assetDirectory: string;
let pdfBytes: Buffer;

/** Creates the layout that the copyPdfViewer Gradle task gives the Android assets. */
async function copyViewerAssets() {
  await cp(path.join(ROOT_DIRECTORY, 'mobile/pdf-viewer'), assetDirectory, {
    recursive: true,
  });
  for (const entry of [
    'legacy/build/pdf.min.mjs',
    'legacy/build/pdf.worker.min.mjs',
    'standard_fonts',
    'wasm',
  ]) {
    await cp(
      path.join(ROOT_DIRECTORY, 'node_modules/pdfjs-dist', entry),
      path.join(assetDirectory, 'pdfjs', entry.replace('.mjs', '.js')),
      {recursive: true},
    );
  }
}

async function createPdf() {
  const page = await browser.newPage();
  await page.setContent(
    Array.from(
      {length: PAGE_COUNT},
      (_, index) => `<h1 style="break-after: page">Φορτιστής ${index + 1}</h1>`,
    ).join(''),
  );
  return page.pdf({format: 'A4'});
}

/** Opens the viewer offline and exchanges the messages of AndroidPdfView. */
async function openViewer(bytes: Buffer) {
  const page = await browser.newPage({
    viewport: {width: 390, height: 700},
    isMobile: true,
    hasTouch: true,
    offline: true,
  });
  const messages: string[] = [];
  await page.exposeFunction('recordMessage', (message: string) =>
    messages.push(message),
  );
  await page.addInitScript(
    'window.ReactNativeWebView = {postMessage: message => recordMessage(message)}',
  );
  await page.goto(pathToFileURL(path.join(assetDirectory, 'index.html')).href);
  await expect.poll(() => messages).toEqual(['ready']);
  await page.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', {data})),
    bytes.toString('base64'),
  );
  return {page, messages};
}

function locateCanvas(page: Page, pageNumber: number) {
  return page
    .getByLabel(`Page ${pageNumber} of ${PAGE_COUNT}`)
    .locator('canvas');
}

beforeAll(async () => {
  assetDirectory = await mkdtemp(path.join(tmpdir(), 'voltagora-pdf-viewer-'));
  await copyViewerAssets();
  // The flag is Chromium's equivalent of the WebView's allowFileAccessFromFileURLs.
  browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--allow-file-access-from-files',
      '--host-resolver-rules=MAP * ~NOTFOUND',
    ],
  });
  pdfBytes = await createPdf();
});

afterAll(async () => {
  await browser.close();
  await rm(assetDirectory, {recursive: true});
});

test('keeps a canvas only for the pages near the viewport', async () => {
  const {page, messages} = await openViewer(pdfBytes);
  await expect(locateCanvas(page, 1)).toContainText('Φορτιστής');
  await expect(locateCanvas(page, PAGE_COUNT)).toHaveCount(0);

  await page.getByLabel(`Page ${PAGE_COUNT} of`).scrollIntoViewIfNeeded();
  await expect(locateCanvas(page, PAGE_COUNT)).toContainText(`${PAGE_COUNT}`);
  await expect(locateCanvas(page, 1)).toHaveCount(0);
  expect(messages).toEqual(['ready']);
});

test('redraws a page at the resolution of the zoom level', async () => {
  const {page} = await openViewer(pdfBytes);
  const getCanvasWidth = async () =>
    Number(await locateCanvas(page, 1).getAttribute('width'));
  const initialWidth = await getCanvasWidth();

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setPageScaleFactor', {pageScaleFactor: 3});
  await expect.poll(getCanvasWidth).toBeGreaterThan(initialWidth * 2.9);
});

test('posts error for a truncated document', async () => {
  const {messages} = await openViewer(pdfBytes.subarray(0, 40));
  await expect.poll(() => messages).toEqual(['ready', 'error']);
});

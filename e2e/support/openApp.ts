import type {Browser, Page} from 'playwright-core';
import {
  DEVICE_STATE_KEY,
  type DeviceStatePatch,
  type LaunchRequest,
} from '../../dev/preview/device/deviceState';
import {formatProductLink} from '../../mobile/src/utils/deepLinks';
import {expectAccessible} from './accessibility';
import {ACTION_TIMEOUT_MS} from './expect';
import type {CameraBarcode} from './barcodeVideo';
import {createRemoteDevice, waitForDevice} from './remoteDevice';
import {
  saveScreenshots,
  type ColorScheme,
  type ScreenshotOptions,
} from './screenshots';
import type {Shop} from './startShop';

export interface AppOptions {
  colorScheme?: ColorScheme;
  viewport?: {width: number; height: number};
  /** Defaults to `reduce`. */
  reducedMotion?: 'reduce' | 'no-preference';
  /** The phone at first launch. By default it is on Wi-Fi and grants each permission request. */
  device?: DeviceStatePatch;
  /** Gives the phone a webcam that films this barcode. */
  cameraBarcode?: CameraBarcode;
  /** Runs before the app loads, to install routes or a clock. */
  beforeLaunch?(page: Page): Promise<unknown>;
  /** Set to false when the first launch does not reach the tabs. */
  shouldWaitForTabs?: boolean;
}

export type App = Awaited<ReturnType<typeof launchApp>>;
type TabLabel = 'Home' | 'Catalogue' | 'Scan' | 'Basket' | 'More';

/** Each page has its own storage, like a separate phone. */
export async function createPhonePage(
  browser: Browser,
  shop: Shop,
  options: AppOptions,
) {
  const deviceState = {permissionPromptResult: 'granted', ...options.device};
  const localStorage = [
    {name: DEVICE_STATE_KEY, value: JSON.stringify(deviceState)},
  ];
  const context = await browser.newContext({
    baseURL: shop.previewUrl,
    viewport: options.viewport ?? {width: 390, height: 844},
    colorScheme: options.colorScheme ?? 'light',
    reducedMotion: options.reducedMotion ?? 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/Athens',
    storageState: {
      cookies: [],
      origins: [{origin: shop.previewUrl, localStorage}],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // With these methods, React's development build records profiling data for every element.
  await context.addInitScript(() => {
    Object.assign(console, {createTask: undefined, timeStamp: undefined});
  });
  return context.newPage();
}

export async function launchApp(page: Page, shop: Shop, options: AppOptions) {
  const device = createRemoteDevice(page);

  function getTab(label: TabLabel) {
    return page.getByRole('tab', {name: new RegExp(`^${label}`)});
  }

  await options.beforeLaunch?.(page);
  await page.goto('/app.html');
  await waitForDevice(page);
  if (options.shouldWaitForTabs ?? true) {
    await getTab('Home').waitFor();
  }

  return {
    page,
    device,
    admin: shop.admin,
    inbox: shop.inbox,
    cutServer: shop.cutServer,
    restoreServer: shop.restoreServer,

    // Covered screens stay in the DOM, so these locators match visible elements only.
    getByRole: page.getByRole.bind(page),
    getByText: (...parameters: Parameters<Page['getByText']>) =>
      page.getByText(...parameters).filter({visible: true}),
    getByLabel: (...parameters: Parameters<Page['getByLabel']>) =>
      page.getByLabel(...parameters).filter({visible: true}),
    getByTestId: (testId: string | RegExp) =>
      page.getByTestId(testId).filter({visible: true}),
    getTab,

    pressButton: (name: string | RegExp) =>
      page.getByRole('button', {name, exact: true}).click(),
    openTab: (label: TabLabel) => getTab(label).click(),
    /** Opens Product Detail by deep link, and returns the server's product. */
    async openProduct(code: string) {
      const product = await shop.admin.getProductByCode(code);
      await device.openDeepLink(formatProductLink(product.id));
      return product;
    },
    relaunchApp: (request?: LaunchRequest) => device.launchApp(request),
    expectAccessible: () => expectAccessible(page),
    saveScreenshots: (name: string, screenshotOptions?: ScreenshotOptions) =>
      saveScreenshots(page, name, screenshotOptions),
  };
}

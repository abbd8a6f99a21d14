import type {Page} from 'playwright-core';
import type {DeviceControls} from '../../dev/preview/device/DeviceControls';

export type RemoteDevice = {
  [Name in keyof DeviceControls]: (
    ...parameters: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

export async function waitForDevice(page: Page) {
  await page.waitForFunction(() => window.voltagoraDevice !== undefined);
}

/** Forwards each call to the page's `window.voltagoraDevice`, and waits out a reload that it causes. */
export function createRemoteDevice(page: Page) {
  async function callControl(name: string, parameters: unknown[]) {
    const result = await page.evaluate(
      call =>
        Reflect.get(window.voltagoraDevice!, call.name)(...call.parameters),
      {name, parameters},
    );
    await waitForDevice(page);
    return result;
  }

  return new Proxy({} as RemoteDevice, {
    // Without the exception for `then`, awaiting the proxy would call it.
    get: (_target, name: string) =>
      name === 'then'
        ? undefined
        : (...parameters: unknown[]) => callControl(name, parameters),
  });
}

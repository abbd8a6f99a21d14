import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DISABLED_FEATURES = [
  // Each of these starts an idle renderer process for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Playwright's defaults, which a second --disable-features argument replaces.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'Translate',
];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

export function launchChromium(extraArguments: string[] = []) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      ...extraArguments,
    ],
  });
}

/** `cameraVideoPath` is a Y4M file that replaces the webcam. Without it, pages get no camera. */
export function launchTestChromium(cameraVideoPath?: string) {
  const cameraArguments = cameraVideoPath
    ? [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraVideoPath}`,
      ]
    : ['--deny-permission-prompts'];
  // A test's page closes before V8's optimizing compilers repay their CPU time.
  return launchChromium([
    '--js-flags=--no-turbofan --no-maglev',
    ...cameraArguments,
  ]);
}

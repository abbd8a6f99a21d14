import type {DeviceState, DeviceStatePatch, LaunchRequest} from './deviceState';

/** Dispatched on `window` when the camera reports an injected barcode, so that a scan can be timed. */
export const BARCODE_EVENT_TYPE = 'barcode';

/** The simulated phone, as the control panel and the browser tests operate it. */
export interface DeviceControls {
  getState(): DeviceState;
  /** Changes the network, permissions, position or faults. The state survives a relaunch. */
  updateState(patch: Omit<DeviceStatePatch, 'appState'>): Promise<void>;

  /** Shows `value` to the camera for several frames, now or when the camera next starts. */
  scanBarcode(value: string): void;
  getCameraState(): {isOn: boolean; isTorchOn: boolean};
  /** Emits one acceleration peak of `magnitudeG`, 3.2 by default. */
  shakeDevice(magnitudeG?: number): void;
  isAccelerometerOn(): boolean;

  /** Reloads the page when the app is closed. */
  openDeepLink(url: string): void;
  /** Presses a notification in the tray. Reloads the page when the app is closed. */
  pressNotification(messageId: string): void;
  runBackgroundFetch(): Promise<void>;
  suspendApp(): void;
  /** Reloads the page when the app is closed. */
  resumeApp(): void;
  /** Ends the app's process and starts a new one, by reloading the page. */
  launchApp(request?: LaunchRequest): void;
  /** Ends the app's process, by reloading the page. */
  closeApp(): void;

  getStorageKeys(): Promise<string[]>;
  getStorageItem(key: string): Promise<string | null>;
  setStorageItem(key: string, value: string): Promise<void>;
  /** Truncates the value of `key` to half its length. */
  corruptStorageItem(key: string): Promise<void>;
  getSecrets(): Promise<Record<string, string>>;
  getFilePaths(): Promise<string[]>;
}

declare global {
  interface Window {
    voltagoraDevice?: DeviceControls;
  }
}

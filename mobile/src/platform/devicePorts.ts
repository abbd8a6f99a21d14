import type {Coordinates, PushMessage} from '@voltagora/domain';

export type Unsubscribe = () => void;

/** `wifi` stands for any unmetered connection, `cellular` for any metered one. */
export type ConnectionType = 'wifi' | 'cellular' | 'offline';

export interface NetworkMonitor {
  /** Queries the system, since a suspended app receives no connection events. */
  getConnectionType(): Promise<ConnectionType>;
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'location' | 'notifications';
/** `requestable`: the system can still prompt. `blocked`: only system settings can grant it. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

/** Acceleration in g, gravity included. */
export interface AccelerationSample {
  x: number;
  y: number;
  z: number;
}

export interface Accelerometer {
  /** The sensor runs while there is a subscriber. A device without one emits nothing. */
  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe;
}

export interface LocationProvider {
  /** Needs the `location` permission. Rejects on any failure, including a timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}

export interface LocalNotifications {
  /** Displaying the same `message.id` again replaces the earlier notification. */
  displayMessage(message: PushMessage): Promise<void>;
  /** Removes the app's notifications from the system tray. */
  dismissAll(): Promise<void>;
  /** Reports each press once, including a press that preceded the subscription or launched the app. */
  onPress(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface PushGateway {
  /** Starts receiving, and resolves with the push token. */
  register(): Promise<string>;
  /** A message can be reported again until it is acknowledged over HTTP. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}

export interface PushGatewayOptions {
  apiUrl: string;
  getDeviceToken(): Promise<string>;
}

export interface BackgroundTasks {
  /** Asks the system to run `task` periodically while the app is in the background. */
  schedulePeriodicTask(task: () => Promise<void>): Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no installed app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet. */
  shareLink(content: {message: string; url: string}): Promise<void>;
  /** Resolves with the deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onIncomingUrl(listener: (url: string) => void): Unsubscribe;
}

export interface FailedCall {
  method: string;
  /** The route with parameter names, such as `/orders/:id`. */
  routeTemplate: string;
  /** Null when no response arrived. */
  status: number | null;
}

/** Neither method throws. */
export interface CrashReporter {
  reportError(error: unknown): void;
  reportFailedCall(call: FailedCall): void;
}

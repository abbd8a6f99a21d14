// Must precede every module that generates a token or an idempotency key.
import 'react-native-get-random-values';
import {
  API_URL,
  GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_MAPS_IOS_API_KEY,
  SENTRY_DSN,
} from '@env';
import {AppRegistry, Platform} from 'react-native';
import {name as appName} from './app.json';
import {version as appVersion} from './package.json';
import {App} from './src/App';
import {
  createNativePlatformServices,
  registerNotificationHandlers,
  registerHeadlessTask,
} from './src/platform/native';
import {createAppRuntime} from './src/runtime';
import {SocketPushGateway} from './src/services/SocketPushGateway';

const runtime = createAppRuntime(
  createNativePlatformServices({
    apiUrl: API_URL,
    appVersion,
    mapsApiKey: Platform.select({
      android: GOOGLE_MAPS_ANDROID_API_KEY,
      ios: GOOGLE_MAPS_IOS_API_KEY,
    }),
    sentryDsn: SENTRY_DSN,
    createPushGateway: options => new SocketPushGateway(options),
  }),
);

function Root() {
  return <App runtime={runtime} />;
}

// Android can evaluate this module for a background event without mounting Root.
registerHeadlessTask(() => runtime.runBackgroundTask());
registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);

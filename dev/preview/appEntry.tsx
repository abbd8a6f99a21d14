import './app.css';
import {createRoot} from 'react-dom/client';
import {App} from '../../mobile/src/App';
import {createAppRuntime, type AppRuntime} from '../../mobile/src/runtime';
import {createBrowserPlatformServices} from './adapters/createBrowserPlatformServices';
import {prepareLaunch} from './device/appLifecycle';
import {createDeviceControls} from './device/createDeviceControls';
import {getDeviceState} from './device/deviceStore';
import {getElement} from './getElement';
import {SystemUi} from './systemUi/SystemUi';

const {url: initialUrl = null} = await prepareLaunch();
const platform = createBrowserPlatformServices(initialUrl);
let runtime: AppRuntime | undefined;

function getRuntime(): AppRuntime {
  return (runtime ??= createAppRuntime(platform));
}

window.voltagoraDevice = createDeviceControls(() =>
  getRuntime().runBackgroundTask(),
);
createRoot(getElement('system-ui')).render(<SystemUi />);
if (getDeviceState().appState !== 'closed') {
  createRoot(getElement('app')).render(<App runtime={getRuntime()} />);
}

import type {ReactElement} from 'react';
import type {DeviceStatePatch} from '../device/deviceState';
import {useDeviceState} from '../device/deviceStore';
import {Button, Card, SegmentedControl, Select, Switch} from './controls';
import {getDevice} from './PhoneFrame';

const PERMISSIONS = [
  {name: 'camera', label: 'Camera'},
  {name: 'location', label: 'Location'},
  {name: 'notifications', label: 'Notifications'},
] as const;

async function relaunchWithState(patch: DeviceStatePatch): Promise<void> {
  await getDevice().updateState(patch);
  getDevice().launchApp();
}

export function NetworkCard(): ReactElement {
  return (
    <Card title="Network" icon="wifi">
      <SegmentedControl
        label="Connection"
        options={{wifi: 'Wi-Fi', cellular: 'Mobile data', offline: 'Offline'}}
        value={useDeviceState().connectionType}
        onChange={connectionType => getDevice().updateState({connectionType})}
      />
    </Card>
  );
}

export function PermissionsCard(): ReactElement {
  const {permissions} = useDeviceState();
  return (
    <Card title="Permissions" icon="shield-check-outline">
      {PERMISSIONS.map(({name, label}) => (
        <Select
          key={name}
          label={label}
          options={{
            requestable: 'Ask',
            granted: 'Allowed',
            blocked: 'Denied',
            unavailable: 'Not on this phone',
          }}
          value={permissions[name]}
          onChange={status =>
            getDevice().updateState({permissions: {[name]: status}})
          }
        />
      ))}
    </Card>
  );
}

export function AppCard(): ReactElement {
  const {appState, operatingSystem} = useDeviceState();
  const controlNames = {
    active: 'resumeApp',
    background: 'suspendApp',
    closed: 'closeApp',
  } as const;
  return (
    <Card title="App" icon="cellphone">
      <SegmentedControl
        label="App state"
        options={{active: 'Open', background: 'Background', closed: 'Closed'}}
        value={appState}
        onChange={value => getDevice()[controlNames[value]]()}
      />
      <SegmentedControl
        label="Operating system"
        options={{android: 'Android', ios: 'iOS'}}
        value={operatingSystem}
        onChange={value => relaunchWithState({operatingSystem: value})}
      />
      <div className="row">
        <Button onPress={() => getDevice().launchApp()}>Restart</Button>
        <Button onPress={() => getDevice().launchApp({isReinstall: true})}>
          Reinstall
        </Button>
        <Button
          onPress={async () => {
            await getDevice().runBackgroundFetch();
            return 'The background fetch has finished.';
          }}>
          Background fetch
        </Button>
      </div>
    </Card>
  );
}

export function FaultsCard(): ReactElement {
  const state = useDeviceState();
  return (
    <Card title="Phone faults" icon="alert-outline">
      <Switch
        label="Storage is full"
        isOn={state.isDiskFull}
        onChange={isDiskFull => getDevice().updateState({isDiskFull})}
      />
      <Switch
        label="Camera fails"
        isOn={state.isCameraBroken}
        onChange={isCameraBroken => getDevice().updateState({isCameraBroken})}
      />
      <Switch
        label="No app can open links"
        isOn={!state.canOpenUrls}
        onChange={isOn => getDevice().updateState({canOpenUrls: !isOn})}
      />
      <Select
        label="Map"
        options={{
          available: 'Works',
          no_key: 'No Maps key',
          never_loads: 'Never loads',
        }}
        value={state.mapStatus}
        onChange={mapStatus => relaunchWithState({mapStatus})}
      />
    </Card>
  );
}

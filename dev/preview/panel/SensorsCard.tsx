import type {Coordinates} from '@voltagora/domain';
import type {ReactElement} from 'react';
import {KNOWN_PRODUCTS} from '../../seed/knownProducts';
import {useDeviceState} from '../device/deviceStore';
import {Button, Card, Select, TextForm} from './controls';
import {getDevice} from './PhoneFrame';

const SAMPLE_BARCODES = {
  'EAN-13': KNOWN_PRODUCTS.ean13.barcode,
  'EAN-8': KNOWN_PRODUCTS.ean8.barcode,
  'UPC-A': KNOWN_PRODUCTS.upcA.barcode,
  'Code 128': KNOWN_PRODUCTS.code128.barcode,
};

const POSITIONS: Record<string, Coordinates | null> = {
  Athens: {lat: 37.9755, lng: 23.7348},
  Thessaloniki: {lat: 40.6323, lng: 22.9408},
  Patras: {lat: 38.2462, lng: 21.7351},
  Heraklion: {lat: 35.339, lng: 25.1332},
  'No GPS signal': null,
};
const POSITION_NAMES = Object.keys(POSITIONS);

function scanBarcode(value: string): string {
  const device = getDevice();
  device.scanBarcode(value);
  return device.getCameraState().isOn
    ? `Scanned ${value}.`
    : `Open the Scan tab to read ${value}.`;
}

export function SensorsCard(): ReactElement {
  const {position} = useDeviceState();
  return (
    <Card title="Camera and sensors" icon="barcode-scan">
      <TextForm label="Barcode" submitLabel="Scan" onSubmit={scanBarcode} />
      <div className="row">
        {Object.entries(SAMPLE_BARCODES).map(([format, value]) => (
          <Button key={format} onPress={() => scanBarcode(value)}>
            {format}
          </Button>
        ))}
      </div>
      <Select
        label="Position"
        options={Object.fromEntries(POSITION_NAMES.map(name => [name, name]))}
        value={
          POSITION_NAMES.find(name => POSITIONS[name]?.lat === position?.lat) ??
          ''
        }
        onChange={name => getDevice().updateState({position: POSITIONS[name]})}
      />
      <Button icon="vibrate" onPress={() => getDevice().shakeDevice()}>
        Shake the phone
      </Button>
    </Card>
  );
}

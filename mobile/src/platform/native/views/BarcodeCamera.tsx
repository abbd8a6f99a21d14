import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CameraType, type CodeFormat} from 'react-native-camera-kit';
import type {BarcodeCameraProps} from '../../viewPorts';

// iOS ignores `upc-a` and reports such a code as an EAN-13 with a leading zero.
const BARCODE_FORMATS: CodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'code-128'];
const SCAN_INTERVAL_MS = 400;

export function BarcodeCamera({
  isTorchOn,
  onBarcode,
  onError,
}: BarcodeCameraProps): ReactElement {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={BARCODE_FORMATS}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      // With the library's frame, Android accepts only a barcode that is entirely inside it.
      showFrame={false}
      onReadCode={event => onBarcode(event.nativeEvent.codeStringValue)}
      onError={() => onError()}
    />
  );
}

import {Platform} from 'react-native';
import {
  accelerometer as sampleObservable,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import type {Accelerometer} from '../devicePorts';
import {convertAccelerationToG} from './conversions/acceleration';

// Android's default is the fastest rate, which needs a permission from Android 12.
const SAMPLE_INTERVAL_MS = 25;

export const accelerometer: Accelerometer = {
  subscribe(listener) {
    setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
    const subscription = sampleObservable.subscribe({
      next: sample => listener(convertAccelerationToG(sample, Platform.OS)),
      // The only error is a missing sensor, for which the port emits nothing.
      error: () => undefined,
    });
    return () => subscription.unsubscribe();
  },
};

import type {PlatformOSType} from 'react-native';
import type {AccelerationSample} from '../../devicePorts';

const STANDARD_GRAVITY = 9.80665;

/** Returns `sample` in g. Android reports m/s², and iOS reports g. */
export function convertAccelerationToG(
  {x, y, z}: AccelerationSample,
  operatingSystem: PlatformOSType,
): AccelerationSample {
  const unitsPerG = operatingSystem === 'android' ? STANDARD_GRAVITY : 1;
  return {x: x / unitsPerG, y: y / unitsPerG, z: z / unitsPerG};
}

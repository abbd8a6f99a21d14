import Geolocation from 'react-native-geolocation-service';
import type {LocationProvider} from '../devicePorts';

const TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 120_000;

export const location: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        ({code, message}) =>
          reject(
            new Error(
              `getCurrentPosition failed with code ${code}: ${message}`,
            ),
          ),
        {
          // On Android only `high` uses GPS, which is the one source without a network.
          accuracy: {android: 'high', ios: 'hundredMeters'},
          timeout: TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
        },
      );
    }),
};

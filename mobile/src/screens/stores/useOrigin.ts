import {useEffect, useState} from 'react';
import {usePlatform} from '../../context/ServicesContext';
import type {PermissionStatus, PlatformServices} from '../../platform';
import {createCityOrigin, type City, type Origin} from './storeDistances';

export type LocationFailure = 'denied' | 'unavailable';

interface OriginControls {
  origin: Origin | null;
  isLocating: boolean;
  /** Set until the user picks a city or closes the picker. */
  failure: LocationFailure | null;
  locateDevice(): Promise<void>;
  pickCity(city: City): void;
  dismissFailure(): void;
}

async function readDeviceOrigin(
  location: PlatformServices['location'],
  permission: Promise<PermissionStatus>,
): Promise<Origin | LocationFailure> {
  try {
    const status = await permission;
    if (status === 'granted') {
      return {position: await location.getCurrentPosition(), city: null};
    }
    return status === 'unavailable' ? 'unavailable' : 'denied';
  } catch {
    return 'unavailable';
  }
}

export function useOrigin(): OriginControls {
  const {location, permissions} = usePlatform();
  const [origin, setOrigin] = useState<Origin | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  // With the permission already granted, distances appear without a press.
  useEffect(() => {
    void readDeviceOrigin(
      location,
      permissions.checkPermission('location'),
    ).then(result => {
      if (typeof result !== 'string') {
        setOrigin(currentOrigin => currentOrigin ?? result);
      }
    });
  }, [location, permissions]);

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await readDeviceOrigin(
      location,
      permissions.requestPermission('location'),
    );
    setIsLocating(false);
    if (typeof result === 'string') {
      setFailure(result);
    } else {
      setOrigin(result);
    }
  }

  return {
    origin,
    isLocating,
    failure,
    locateDevice,
    pickCity: city => {
      setOrigin(createCityOrigin(city));
      setFailure(null);
    },
    dismissFailure: () => setFailure(null),
  };
}

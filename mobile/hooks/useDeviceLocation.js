import { roundCoordinate } from '@manita/rules/coordinates.js';
import { MINUTE_MS } from '@manita/rules/time.js';
import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
}

async function locateDevice(getPermission) {
  try {
    const { status, canAskAgain } = await getPermission();
    if (status === 'denied' && !canAskAgain) return { status: 'blocked' };
    if (status !== 'granted') return { status };
    return { status, position: await withTimeout(readPosition, POSITION_TIMEOUT_MS) };
  } catch {
    return { status: 'failed' };
  }
}

/**
 * `status` is undetermined, locating, granted, denied, blocked (the system no longer asks) or failed.
 * Only `requestPosition` can show the system's prompt.
 */
export function useDeviceLocation({ locateIfPermitted = false } = {}) {
  const [state, setState] = useState({ status: locateIfPermitted ? 'locating' : 'undetermined' });

  useEffect(() => {
    if (locateIfPermitted) locateDevice(Location.getForegroundPermissionsAsync).then(setState);
  }, [locateIfPermitted]);

  async function requestPosition() {
    setState(({ position }) => ({ status: 'locating', position }));
    const result = await locateDevice(Location.requestForegroundPermissionsAsync);
    setState(result);
    return result.position;
  }

  return { ...state, requestPosition };
}

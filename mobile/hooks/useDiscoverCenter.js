import { useState } from 'react';
import { useCurrentUser } from '../stores/sessionStore.js';
import { toPosition, toPublicPosition } from '../utils/positions.js';
import { useDeviceLocation } from './useDeviceLocation.js';
import { useHome } from './useHome.js';

/** Discover's centre: a place chosen here, else the device, the home, or the caller's community. */
export function useDiscoverCenter() {
  const { homeLat, homeLng } = useCurrentUser();
  const { selectedCommunity } = useHome();
  const location = useDeviceLocation({ locateIfPermitted: true });
  const [chosenCenter, setChosenCenter] = useState(null);
  const [hasRequestedLocation, setHasRequestedLocation] = useState(false);

  function chooseCenter(position) {
    setChosenCenter(position);
    setHasRequestedLocation(false);
  }

  async function centerOnDevice() {
    setHasRequestedLocation(true);
    if (await location.requestPosition()) setChosenCenter(null);
  }

  const ownPosition = location.position ?? toPosition(homeLat, homeLng);
  const center =
    chosenCenter ??
    ownPosition ??
    toPosition(selectedCommunity?.centerLat, selectedCommunity?.centerLng);
  return {
    center,
    publicCenter: chosenCenter ?? toPublicPosition(center),
    // Someone who has said no to location is not reminded of it while there is another centre.
    locationStatus: hasRequestedLocation || !center ? location.status : undefined,
    needsPermission: location.status === 'undetermined',
    chooseCenter,
    centerOnDevice,
  };
}

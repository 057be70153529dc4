import { roundCoordinate } from '@manita/rules/coordinates.js';

const PUBLIC_DECIMAL_COUNT = 2;

/** Returns `{ lat, lng }`, or null when there are no coordinates. */
export function toPosition(lat, lng) {
  return typeof lat === 'number' ? { lat, lng } : null;
}

/** Rounds a person's own position to about a kilometre, for use as a community's public centre. */
export function toPublicPosition(position) {
  return (
    position && {
      lat: roundCoordinate(position.lat, PUBLIC_DECIMAL_COUNT),
      lng: roundCoordinate(position.lng, PUBLIC_DECIMAL_COUNT),
    }
  );
}

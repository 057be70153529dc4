import { KM_PER_DEGREE, roundCoordinate, toRadians } from '@manita/rules/coordinates.js';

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

/** A flat-earth approximation, which is enough at the scale of one map view. */
export function estimateDistanceKm(from, to) {
  return (
    KM_PER_DEGREE *
    Math.hypot(to.lat - from.lat, (to.lng - from.lng) * Math.cos(toRadians(from.lat)))
  );
}

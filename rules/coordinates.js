import { z } from 'zod';

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

// About 10 cm. Without rounding, a value such as 1e-200 underflows in PostgreSQL's trigonometry.
const MAX_DECIMAL_COUNT = 6;

function createDegreesSchema(maxDegrees) {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite((degrees) => roundCoordinate(degrees, MAX_DECIMAL_COUNT));
}

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Rounds degrees. The default of 3 decimals is about 100 m; 2 decimals is about 1 km. */
export function roundCoordinate(degrees, decimalCount = 3) {
  return Number(degrees.toFixed(decimalCount));
}

/** An equirectangular approximation, which is enough at the scale of one map view. */
export function estimateDistanceKm(from, to) {
  return (
    KM_PER_DEGREE *
    Math.hypot(to.lat - from.lat, (to.lng - from.lng) * Math.cos(toRadians(from.lat)))
  );
}

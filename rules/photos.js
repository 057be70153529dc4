import { z } from 'zod';

export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/** Photos are stored with their longer side at most this many pixels. */
export const STORED_PHOTO_SIDE = 1280;

/** A photo is referenced by its path on the API server. */
export const photoUrlSchema = z
  .string()
  .regex(/^\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

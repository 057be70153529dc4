import { searchQuerySchema } from '@manita/rules/text.js';
import { addFieldIssue } from '@manita/rules/validation.js';
import { z } from 'zod';
import { createPageSchema } from '../db/pagination.js';
import {
  languageParameter,
  latitudeParameter,
  longitudeParameter,
} from '../http/queryParameters.js';
import { listPlaces } from './listPlaces.js';

const MAX_OFFSET = 10_000;

const placeQuerySchema = createPageSchema(z.int().min(0).max(MAX_OFFSET))
  .extend({
    q: searchQuerySchema,
    lat: latitudeParameter.optional(),
    lng: longitudeParameter.optional(),
    language: languageParameter,
  })
  .superRefine((query, refinement) => {
    if (query.q !== undefined) return;
    if (query.lat === undefined) addFieldIssue(refinement, 'required', {}, ['lat']);
    if (query.lng === undefined) addFieldIssue(refinement, 'required', {}, ['lng']);
  });

export const placeRoutes = [
  { method: 'get', path: '/places', query: placeQuerySchema, operation: listPlaces },
];

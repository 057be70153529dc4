import { apiClient } from '@manita/mobile/api/apiClient.js';
import { buildPlacesUrl } from '@manita/mobile/api/communityApi.js';
import { getZoom } from '@manita/mobile/utils/clusters.js';
import { toPublicPosition } from '@manita/mobile/utils/positions.js';
import { KM_PER_DEGREE } from '@manita/rules/coordinates.js';
import { PAGE_LIMITS } from '@manita/rules/limits.js';
import { canvas, divIcon, geoJSON, latLng, layerGroup, map as createMap, marker } from 'leaflet';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';

import 'leaflet/dist/leaflet.css';

const LAND_STYLE = { color: '#B8C4D6', weight: 1, fillColor: '#F3F1E8', fillOpacity: 1 };
const COUNTRIES_ACROSS_180 = ['Fiji', 'Russia'];
const MIN_LABEL_ZOOM = 4;
const LABEL_SPACING = { x: 120, y: 30 };

export function getViewport(map) {
  const { lat, lng } = map.getCenter().wrap();
  const bounds = map.getBounds();
  return { lat, lng, radiusKm: ((bounds.getNorth() - bounds.getSouth()) / 2) * KM_PER_DEGREE };
}

export function showViewport(map, { lat, lng, radiusKm }) {
  map.setView([lat, lng], getZoom({ lat, radiusKm }), { animate: false });
}

/** Labels the largest towns near the centre whose labels do not collide. */
async function labelTowns(map, labelLayer) {
  const center = toPublicPosition(getViewport(map));
  const zoom = map.getZoom();
  const { items: places } = await apiClient.get(
    buildPlacesUrl({ ...center, limit: PAGE_LIMITS.max }),
  );
  const labelPoints = [];
  labelLayer.clearLayers();
  if (zoom < MIN_LABEL_ZOOM) return;

  for (const place of places.sort((first, second) => second.population - first.population)) {
    const point = map.project(place, zoom);
    const collides = labelPoints.some(
      ({ x, y }) =>
        Math.abs(x - point.x) < LABEL_SPACING.x && Math.abs(y - point.y) < LABEL_SPACING.y,
    );
    if (collides) continue;

    labelPoints.push(point);
    const html = Object.assign(document.createElement('div'), {
      className: 'town-label',
      textContent: place.name,
    });
    const icon = divIcon({ html, className: '', iconSize: [0, 0] });
    marker(place, { icon, interactive: false, keyboard: false, zIndexOffset: -1000 }).addTo(
      labelLayer,
    );
  }
}

function drawCountries(map) {
  const options = { style: LAND_STYLE, interactive: false, renderer: canvas() };
  for (const country of feature(world, world.objects.countries).features) {
    const offset = COUNTRIES_ACROSS_180.includes(country.properties.name) ? 360 : 0;
    const coordsToLatLng = ([lng, lat]) => latLng(lat, lng < 0 ? lng + offset : lng);
    geoJSON(country, { ...options, coordsToLatLng }).addTo(map);
  }
}

/** Creates a map of country outlines and town labels, which needs no tile host. */
export function createOutlineMap(element) {
  // A zoom animation that outlives its map throws.
  const map = createMap(element, {
    attributionControl: false,
    zoomControl: false,
    zoomAnimation: false,
    zoomSnap: 0,
    maxZoom: 18,
    trackResize: false,
  });
  drawCountries(map);

  const labelLayer = layerGroup().addTo(map);
  // Offline, the map simply has no labels.
  map.on('moveend', () => labelTowns(map, labelLayer).catch(() => {}));
  return map;
}

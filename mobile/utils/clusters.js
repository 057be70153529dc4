import { KM_PER_DEGREE, toRadians } from '@manita/rules/coordinates.js';
import Supercluster from 'supercluster';

const MAX_ZOOM = 16;
const WHOLE_WORLD = [-180, -90, 180, 90];

// The map is about one 256-point tile high, so at zoom 0 half its height spans 180°.
function getWorldRadiusKm(lat) {
  return 180 * KM_PER_DEGREE * Math.cos(toRadians(lat));
}

export function getZoom({ lat, radiusKm }) {
  return Math.log2(getWorldRadiusKm(lat) / radiusKm);
}

export function createClusterIndex(communities) {
  return new Supercluster({ radius: 48, extent: 256, maxZoom: MAX_ZOOM }).load(
    communities.map((community) => ({
      type: 'Feature',
      properties: { community },
      geometry: { type: 'Point', coordinates: [community.centerLng, community.centerLat] },
    })),
  );
}

function toCluster(clusterIndex, { properties, geometry }) {
  const [lng, lat] = geometry.coordinates;
  if (!properties.cluster) return { lat, lng, communities: [properties.community] };

  const leaves = clusterIndex.getLeaves(properties.cluster_id, Infinity);
  const expansionZoom = clusterIndex.getClusterExpansionZoom(properties.cluster_id);
  const radiusKm = getWorldRadiusKm(lat) / 2 ** expansionZoom;
  return {
    lat,
    lng,
    communities: leaves.map((leaf) => leaf.properties.community),
    // Communities that share a centre never separate.
    expandedViewport: expansionZoom <= MAX_ZOOM ? { lat, lng, radiusKm } : undefined,
  };
}

/** Groups communities for a viewport's zoom. `expandedViewport` is where a group splits up. */
export function listClusters(clusterIndex, viewport) {
  const zoom = Math.min(Math.round(getZoom(viewport)), MAX_ZOOM);
  return clusterIndex
    .getClusters(WHOLE_WORLD, zoom)
    .map((feature) => toCluster(clusterIndex, feature));
}

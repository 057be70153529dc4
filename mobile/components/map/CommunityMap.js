import { estimateDistanceKm } from '@manita/rules/coordinates.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createClusterIndex, listClusters } from '../../utils/clusters.js';
import { toPublicPosition } from '../../utils/positions.js';
import Chip from '../common/Chip.js';
import Sheet from '../common/Sheet.js';
import CommunityCard from '../communities/CommunityCard.js';
import MapFrame from './MapFrame.js';

// The share of the search radius by which the map must move before a new search is offered.
const MIN_MOVE_RATIO = 0.25;

/** The clustered map of `communities`. Tapping a pin previews it. */
export default function CommunityMap({ searchArea, communities, onSearchArea }) {
  const { t } = useTranslation();
  const [targetViewport, setTargetViewport] = useState(searchArea);
  const [visibleViewport, setVisibleViewport] = useState(searchArea);
  const [selectedCommunities, setSelectedCommunities] = useState([]);
  const closePreview = () => setSelectedCommunities([]);
  const clusterIndex = useMemo(() => createClusterIndex(communities ?? []), [communities]);

  const markers = listClusters(clusterIndex, visibleViewport).map((cluster) => {
    const [{ id, name }] = cluster.communities;
    const count = cluster.communities.length;
    const label = count > 1 ? t('map.cluster', { count }) : name;
    return { ...cluster, key: id, count, label, isSelected: id === selectedCommunities[0]?.id };
  });

  function handleMarkerPress(marker) {
    if (marker.expandedViewport) setTargetViewport(marker.expandedViewport);
    else setSelectedCommunities(marker.communities);
  }

  const hasMoved =
    estimateDistanceKm(searchArea, visibleViewport) > searchArea.radiusKm * MIN_MOVE_RATIO;
  return (
    <>
      <MapFrame
        viewport={targetViewport}
        markers={markers}
        onMarkerPress={handleMarkerPress}
        onViewportChange={setVisibleViewport}
      >
        {hasMoved && (
          <Chip
            isSelected
            icon="refresh"
            label={t('map.searchThisArea')}
            onPress={() => onSearchArea(toPublicPosition(visibleViewport))}
          />
        )}
      </MapFrame>
      {selectedCommunities.length > 0 && (
        <Sheet
          title={t('map.cluster', { count: selectedCommunities.length })}
          onClose={closePreview}
        >
          {selectedCommunities.map((community) => (
            <CommunityCard key={community.id} community={community} onNavigate={closePreview} />
          ))}
        </Sheet>
      )}
    </>
  );
}

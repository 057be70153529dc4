import { DEFAULT_SEARCH_RADIUS_KM, SEARCH_RADII_KM } from '@manita/rules/communities.js';
import { PAGE_LIMITS } from '@manita/rules/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildNearbyUrl } from '../../api/communityApi.js';
import ActionBar from '../../components/common/ActionBar.js';
import Button from '../../components/common/Button.js';
import EmptyState from '../../components/common/EmptyState.js';
import IconButton from '../../components/common/IconButton.js';
import Notice from '../../components/common/Notice.js';
import PagedList from '../../components/common/PagedList.js';
import Screen from '../../components/common/Screen.js';
import SectionHeading from '../../components/common/SectionHeading.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import CommunityCard from '../../components/communities/CommunityCard.js';
import CommunityMap from '../../components/map/CommunityMap.js';
import LocateButton from '../../components/places/LocateButton.js';
import LocationProblem from '../../components/places/LocationProblem.js';
import PlaceSearchField from '../../components/places/PlaceSearchField.js';
import { useDiscoverCenter } from '../../hooks/useDiscoverCenter.js';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import { useQuery } from '../../hooks/useQuery.js';

export default function DiscoverScreen({ navigation }) {
  const { t } = useTranslation();
  const { center, publicCenter, locationStatus, needsPermission, chooseCenter, centerOnDevice } =
    useDiscoverCenter();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_SEARCH_RADIUS_KM);
  const place = useNearestPlace(center);
  const query = useQuery(
    center && buildNearbyUrl({ ...center, radius: radiusKm, limit: PAGE_LIMITS.max }),
  );
  const startCommunity = () => navigation.navigate('CreateCommunity', { center: publicCenter });

  const header = (
    <>
      <PlaceSearchField onSelect={chooseCenter} />
      <LocationProblem status={locationStatus} />
      {center && (
        <>
          <SegmentedControl
            values={SEARCH_RADII_KM}
            value={radiusKm}
            onChange={setRadiusKm}
            getLabel={(km) => t('format.kilometres', { km })}
          />
          <CommunityMap
            key={query.url}
            searchArea={{ ...center, radiusKm }}
            communities={query.data?.items}
            onSearchArea={chooseCenter}
          />
          <SectionHeading
            title={place ? t('discover.near', { town: place.name }) : t('discover.nearby')}
          />
        </>
      )}
    </>
  );

  const empty = center ? (
    <Notice tone="gold" title={t('discover.emptyTitle', { km: radiusKm })} />
  ) : (
    <EmptyState icon="compass" title={t('discover.whereTitle')} text={t('discover.whereText')}>
      <Button
        label={t('places.useMyLocation')}
        icon="locate"
        isBusy={locationStatus === 'locating'}
        onPress={centerOnDevice}
      />
    </EmptyState>
  );

  const footer = query.data?.items.length === 0 && (
    <ActionBar isAboveTabBar>
      <Button label={t('discover.beTheFirst')} onPress={startCommunity} />
    </ActionBar>
  );

  const actions = (
    <>
      {center && <LocateButton needsPermission={needsPermission} onPress={centerOnDevice} />}
      <IconButton icon="add" label={t('community.start')} onPress={startCommunity} />
    </>
  );

  return (
    <Screen isRoot title={t('tabs.Discover')} actions={actions} footer={footer}>
      <PagedList
        query={query}
        header={header}
        empty={empty}
        renderItem={(community) => <CommunityCard community={community} />}
      />
    </Screen>
  );
}

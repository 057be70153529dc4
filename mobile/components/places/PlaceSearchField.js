import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { buildPlacesUrl } from '../../api/communityApi.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import { formatPlaceArea } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import { ScrollToViewContext } from '../common/ScrollScreen.js';
import SearchBox from '../forms/SearchBox.js';

const MIN_QUERY_LENGTH = 2;
const RESULT_COUNT = 6;

function PlaceResults({ q, onSelect }) {
  const { t, i18n } = useTranslation();
  const { data, error } = useQuery(
    buildPlacesUrl({ q, limit: RESULT_COUNT, language: i18n.language }),
  );

  if (!data && !error) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.navy} />;
  }
  if (!data?.items.length) {
    return <AppText color={colors.secondary}>{t('common.noResults')}</AppText>;
  }
  return data.items.map((place) => (
    <ListRow
      key={`${place.name} ${place.lat} ${place.lng}`}
      icon="location"
      title={place.name}
      subtitle={formatPlaceArea(place)}
      onPress={() => onSelect(place)}
    />
  ));
}

export default function PlaceSearchField({ onSelect }) {
  const { t } = useTranslation();
  const search = useSearchText();
  const containerRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);

  function handleSelect({ lat, lng }) {
    Keyboard.dismiss();
    search.setText('');
    onSelect({ lat, lng });
  }

  return (
    <View ref={containerRef} collapsable={false} style={layout.tightStack}>
      <SearchBox label={t('places.search')} search={search} />
      {search.q?.length >= MIN_QUERY_LENGTH && (
        <View
          aria-live="polite"
          style={layout.card}
          onLayout={() => scrollToView?.(containerRef.current)}
        >
          <PlaceResults q={search.q} onSelect={handleSelect} />
        </View>
      )}
    </View>
  );
}

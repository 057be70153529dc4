import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import { formatPlaceArea } from '../../utils/format.js';
import { toPosition } from '../../utils/positions.js';
import IconButton from '../common/IconButton.js';
import ListRow from '../common/ListRow.js';
import PositionPicker from '../places/PositionPicker.js';

export default function HomeLocationField({ form }) {
  const { t } = useTranslation();
  const position = toPosition(...useWatch({ control: form.control, name: ['homeLat', 'homeLng'] }));
  const place = useNearestPlace(position);
  const setPosition = ({ lat, lng }) => form.setValues({ homeLat: lat, homeLng: lng });

  if (!position) return <PositionPicker onPlace={setPosition} onDevicePosition={setPosition} />;
  return (
    <ListRow
      icon="location"
      title={place?.name ?? t('places.chosen')}
      subtitle={place && formatPlaceArea(place)}
      trailing={
        <IconButton
          icon="close"
          label={t('profile.clearHome')}
          onPress={() => setPosition({ lat: null, lng: null })}
        />
      }
    />
  );
}

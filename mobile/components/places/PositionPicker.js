import { useTranslation } from 'react-i18next';
import { useDeviceLocation } from '../../hooks/useDeviceLocation.js';
import Button from '../common/Button.js';
import LocationProblem from './LocationProblem.js';
import PlaceSearchField from './PlaceSearchField.js';

/** Place search and "Use my location", for a form. */
export default function PositionPicker({ onPlace, onDevicePosition }) {
  const { t } = useTranslation();
  const { status, requestPosition } = useDeviceLocation();

  async function pickDevicePosition() {
    const position = await requestPosition();
    if (position) onDevicePosition(position);
  }

  return (
    <>
      <PlaceSearchField onSelect={onPlace} />
      <Button
        label={t('places.useMyLocation')}
        icon="locate"
        variant="secondary"
        isBusy={status === 'locating'}
        onPress={pickDevicePosition}
      />
      <LocationProblem status={status} />
    </>
  );
}

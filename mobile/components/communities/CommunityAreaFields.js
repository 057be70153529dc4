import { communitySchema } from '@manita/rules/communities.js';
import { roundCoordinate } from '@manita/rules/coordinates.js';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import { toPosition, toPublicPosition } from '../../utils/positions.js';
import Field from '../forms/Field.js';
import NumberField from '../forms/NumberField.js';
import MapFrame from '../map/MapFrame.js';
import PositionPicker from '../places/PositionPicker.js';

const RADIUS_PRESETS_KM = [2, 5, 10, 25];
const WORLD_VIEWPORT = { lat: 25, lng: -45, radiusKm: 5000 };

// Leaves a margin around the drawn area.
const VIEWPORT_SCALE = 1.5;

export default function CommunityAreaFields({ form }) {
  const { t } = useTranslation();
  const {
    fieldState: { error },
  } = useController({ control: form.control, name: 'centerLat' });
  const [lat, lng, typedRadiusKm] = useWatch({
    control: form.control,
    name: ['centerLat', 'centerLng', 'radiusKm'],
  });
  const center = toPosition(lat, lng);
  const place = useNearestPlace(center);
  const radiusKm = communitySchema.shape.radiusKm.safeParse(typedRadiusKm).data;
  const viewportRadiusKm = (radiusKm ?? RADIUS_PRESETS_KM.at(-1)) * VIEWPORT_SCALE;
  const viewport = useMemo(
    () => (lat === null ? WORLD_VIEWPORT : { lat, lng, radiusKm: viewportRadiusKm }),
    [lat, lng, viewportRadiusKm],
  );
  const setCenter = (position) =>
    form.setValues({ centerLat: position.lat, centerLng: position.lng });

  return (
    <>
      <PositionPicker
        onPlace={setCenter}
        onDevicePosition={(position) => setCenter(toPublicPosition(position))}
      />
      <Field
        error={error && t('communityForm.centerRequired')}
        hint={
          place ? t('communityForm.centeredOn', { town: place.name }) : t('communityForm.tapMap')
        }
      >
        <MapFrame
          viewport={viewport}
          markers={
            center ? [{ ...center, key: 'center', count: 1, label: t('communityForm.center') }] : []
          }
          circle={center && radiusKm && { ...center, radiusKm }}
          onPress={({ lat: tappedLat, lng: tappedLng }) =>
            setCenter({ lat: roundCoordinate(tappedLat), lng: roundCoordinate(tappedLng) })
          }
        />
      </Field>
      <NumberField
        form={form}
        name="radiusKm"
        label={t('communityForm.radius')}
        presets={RADIUS_PRESETS_KM.map((km) => ({
          value: km,
          label: t('format.kilometres', { km }),
        }))}
      />
    </>
  );
}

import { KM_PER_DEGREE } from '@manita/rules/coordinates.js';
import { Fragment, useEffect, useRef, useState } from 'react';
import MapView, { Circle, Marker } from 'react-native-maps';
import MapPin from '../components/map/MapPin.js';
import { layout } from '../styles/layout.js';
import { colors } from '../styles/theme.js';

const MAX_MAP_LATITUDE = 80;

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toRegion({ lat, lng, radiusKm }) {
  // MapKit throws on a region that passes a pole.
  const latitude = Math.max(-MAX_MAP_LATITUDE, Math.min(lat, MAX_MAP_LATITUDE));
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  return { latitude, longitude: lng, latitudeDelta, longitudeDelta: latitudeDelta };
}

/**
 * Draws what it is given. A viewport is `{ lat, lng, radiusKm }`, where `radiusKm` is half the
 * visible height. The map moves whenever `viewport` is a new object. `circle` has the same shape.
 * A marker is `{ key, lat, lng, label, count, isSelected }`.
 */
export default function NativeMapView({
  viewport,
  markers,
  circle,
  onPress,
  onMarkerPress,
  onViewportChange,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(toRegion(viewport));
  }, [isReady, viewport]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  function handleRegionChange({ latitude, longitude, latitudeDelta }) {
    onViewportChange?.({
      lat: latitude,
      lng: longitude,
      radiusKm: (latitudeDelta * KM_PER_DEGREE) / 2,
    });
  }

  // On Android a marker is drawn once to a bitmap, and inserting a child between others orphans its
  // neighbour. Replacing all the children together avoids both.
  const overlayKey = [
    Boolean(circle),
    ...markers.map(({ key, count, isSelected }) => [key, count, isSelected]),
  ].join();

  return (
    <MapView
      ref={mapRef}
      style={layout.fill}
      initialRegion={toRegion(viewport)}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // Google Maps reports a tap on a label here, and not through onPress.
      onPoiClick={handlePress}
      onRegionChangeComplete={handleRegionChange}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      <Fragment key={overlayKey}>
        {circle && (
          <Circle
            center={toCoordinate(circle)}
            radius={circle.radiusKm * 1000}
            fillColor={colors.mapArea}
            strokeColor={colors.navy}
          />
        )}
        {markers.map((marker) => (
          <Marker
            key={marker.key}
            coordinate={toCoordinate(marker)}
            anchor={{ x: 0.5, y: 0.5 }}
            title={marker.label}
            onPress={() => onMarkerPress?.(marker)}
          >
            <MapPin marker={marker} />
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}

import MapPin from '@manita/mobile/components/map/MapPin.js';
import { colors, MIN_TOUCH_SIZE } from '@manita/mobile/styles/theme.js';
import { circle as createCircle, divIcon, marker as createMarker } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { createOutlineMap, getViewport, showViewport } from './leafletMap.js';

const CONTAINER_STYLE = { flex: 1, zIndex: 0, background: '#CFE3F5' };

function LeafletMarker({ map, marker, onPress }) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng, label } = marker;
  const handlePress = useEffectEvent(() => onPress?.(marker));

  useEffect(() => {
    const icon = divIcon({
      html: element,
      className: '',
      iconSize: [MIN_TOUCH_SIZE, MIN_TOUCH_SIZE],
    });
    const layer = createMarker([lat, lng], { icon })
      .on('click', () => handlePress())
      .addTo(map);
    layer.getElement().setAttribute('aria-label', label);
    return () => layer.remove();
  }, [map, element, lat, lng, label]);

  return createPortal(<MapPin marker={marker} />, element);
}

function LeafletCircle({ map, circle: { lat, lng, radiusKm } }) {
  useEffect(() => {
    const layer = createCircle([lat, lng], {
      radius: radiusKm * 1000,
      color: colors.navy,
      weight: 1,
      interactive: false,
    }).addTo(map);
    return () => layer.remove();
  }, [map, lat, lng, radiusKm]);
  return null;
}

/** Takes the props of mobile/device/NativeMapView.js. */
export default function LeafletMapView({
  viewport,
  markers,
  circle,
  onPress,
  onMarkerPress,
  onViewportChange,
}) {
  const [map, setMap] = useState(null);
  const [initialViewport] = useState(viewport);

  const attachMap = useCallback(
    (element) => {
      const newMap = createOutlineMap(element);
      showViewport(newMap, initialViewport);
      setMap(newMap);
      return () => newMap.remove();
    },
    [initialViewport],
  );

  useEffect(() => {
    const listeners = {
      click: ({ latlng }) => onPress?.(latlng.wrap()),
      moveend: () => onViewportChange?.(getViewport(map)),
    };
    map?.on(listeners);
    return () => map?.off(listeners);
  }, [map, onPress, onViewportChange]);

  useEffect(() => {
    if (map && viewport !== initialViewport) showViewport(map, viewport);
  }, [map, viewport, initialViewport]);

  return (
    <div ref={attachMap} style={CONTAINER_STYLE}>
      {map && circle && <LeafletCircle map={map} circle={circle} />}
      {map &&
        markers.map((marker) => (
          <LeafletMarker key={marker.key} map={map} marker={marker} onPress={onMarkerPress} />
        ))}
    </div>
  );
}

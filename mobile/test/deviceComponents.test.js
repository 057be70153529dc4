import { KM_PER_DEGREE } from '@manita/rules/coordinates.js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import { deviceParts } from '../device/deviceParts.js';

describe('DateTimePicker', () => {
  const pickedDate = new Date(2027, 2, 9, 16, 45);

  function renderPicker() {
    const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(
      <deviceParts.DateTimePicker
        title="Starts"
        initialDate={new Date(2027, 0, 1, 10)}
        {...callbacks}
      />,
    );
    return callbacks;
  }

  if (Platform.OS === 'android') {
    const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

    test('combines the date dialog and the time dialog', () => {
      const { onConfirm } = renderPicker();
      getOpenDialog().onValueChange({}, new Date(2027, 2, 9, 10));
      getOpenDialog().onValueChange({}, new Date(2000, 0, 1, 16, 45, 30));
      expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
    });

    test('dismissing the time dialog cancels', () => {
      const { onConfirm, onCancel } = renderPicker();
      getOpenDialog().onValueChange({}, pickedDate);
      getOpenDialog().onDismiss();
      expect([onConfirm.mock.calls.length, onCancel.mock.calls.length]).toEqual([0, 1]);
    });
  } else {
    test('confirms the wheel only on Done', () => {
      const { onConfirm } = renderPicker();
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate);
      fireEvent.press(screen.getByText('Done'));
      expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
    });
  }
});

describe('MapView', () => {
  const viewport = { lat: 40, lng: -3, radiusKm: KM_PER_DEGREE };
  const marker = { key: 'a', lat: 40, lng: -3, count: 3, label: '3 timebanks' };

  function renderMap(props, renderOptions) {
    render(
      <deviceParts.MapView viewport={viewport} markers={[marker]} {...props} />,
      renderOptions,
    );
    return screen.UNSAFE_getByType('MapView');
  }

  test('reports a region as the viewport that it came from', () => {
    const onViewportChange = jest.fn();
    const map = renderMap({ onViewportChange });
    fireEvent(map, 'regionChangeComplete', map.props.initialRegion);
    expect(onViewportChange).toHaveBeenCalledWith(viewport);
  });

  test('moves only once the native map is ready', () => {
    const animateToRegion = jest.fn();
    const map = renderMap({}, { createNodeMock: () => ({ animateToRegion }) });
    expect(animateToRegion).not.toHaveBeenCalled();
    fireEvent(map, 'mapReady');
    expect(animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining({ latitude: 40, latitudeDelta: 2 }),
    );
  });

  test('a marker press is not also a map press', () => {
    const callbacks = { onPress: jest.fn(), onMarkerPress: jest.fn() };
    fireEvent.press(renderMap(callbacks), { nativeEvent: { action: 'marker-press' } });
    fireEvent.press(screen.UNSAFE_getByType('Marker'));
    expect([callbacks.onPress.mock.calls, callbacks.onMarkerPress.mock.calls]).toEqual([
      [],
      [[marker]],
    ]);
  });

  test('draws the circle in metres', () => {
    renderMap({ circle: { lat: 40, lng: -3, radiusKm: 10 } });
    expect(screen.UNSAFE_getByType('Circle').props.radius).toBe(10_000);
  });
});

test('PhotoViewer opens at the tapped photo and has a labelled close button', async () => {
  // React Native's Jest preset has no mock of this method.
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => {});
  const onClose = jest.fn();
  render(
    <deviceParts.PhotoViewer
      sources={[{ uri: 'a.jpg' }, { uri: 'b.jpg' }]}
      initialIndex={1}
      onClose={onClose}
    />,
  );
  await screen.findByText('Photo 2 of 2');
  fireEvent.press(screen.getByLabelText('Close'));
  expect(onClose).toHaveBeenCalled();
});

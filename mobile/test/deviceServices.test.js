import { render } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import PositionPicker from '../components/places/PositionPicker.js';
import { deviceParts } from '../device/deviceParts.js';
import { pickAndUploadPhotos } from '../services/photoPicker.js';
import { platform } from '../services/platform.js';
import { pressText } from './support/renderApp.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

test('the token store returns a token until it is cleared', async () => {
  const { tokenStore } = deviceParts;
  await tokenStore.write('token');
  expect(await tokenStore.read()).toBe('token');
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('a CSV is shared as a file with its exact bytes, replacing the previous export', async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
  await deviceParts.shareCsv({ fileName: 'statement.csv', bytes: new Uint8Array(9) });
  await deviceParts.shareCsv({ fileName: 'statement.csv', bytes });
  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(bytes);
});

test('text goes to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await deviceParts.shareText('Join us');
  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});

test('a permission refused for good leads to the phone settings', async () => {
  Object.assign(platform, deviceParts);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  });
  render(<PositionPicker />);
  await pressText('Use my location', 'Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the device's position is rounded to 3 decimals", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 37.389167, longitude: -5.984459 },
  });
  const onDevicePosition = jest.fn();
  render(<PositionPicker onDevicePosition={onDevicePosition} />);
  await pressText('Use my location');
  expect(onDevicePosition).toHaveBeenCalledWith({ lat: 37.389, lng: -5.984 });
});

describe('photo upload', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///resized.jpg' }), release: () => {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: () => {} };

  async function pickPhotos(assets) {
    Object.assign(platform, deviceParts, {
      apiAdapter: async () => ({ status: 200, data: { url: '/photos/1' } }),
    });
    ImageManipulator.manipulate.mockReturnValue(context);
    launchImageLibraryAsync.mockResolvedValue({ assets });
    const onUploaded = jest.fn();
    await pickAndUploadPhotos({ maxCount: 2, onUploaded });
    return onUploaded.mock.calls.flat();
  }

  test('keeps to the limit when the picker ignores it', async () => {
    expect(await pickPhotos(Array(5).fill({ width: 10, height: 10 }))).toHaveLength(2);
  });

  test('uploads nothing when the picker is cancelled', async () => {
    expect(await pickPhotos(null)).toEqual([]);
  });

  test('resizes by the longer side', async () => {
    await pickPhotos([{ width: 3000, height: 4000 }]);
    expect(context.resize.mock.calls).toEqual([[{ height: 1280 }]]);
  });

  test('sends the resized file as a native form part', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    await pickPhotos([{ width: 10, height: 10 }]);
    expect(append).toHaveBeenCalledWith('photo', {
      uri: 'file:///resized.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });
});

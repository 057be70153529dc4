import { Linking, Platform, Share } from 'react-native';
import AndroidDateTimePicker from './AndroidDateTimePicker.js';
import IosDateTimePicker from './IosDateTimePicker.js';
import NativeMapView from './NativeMapView.js';
import NativePhotoViewer from './NativePhotoViewer.js';
import { secureTokenStore } from './secureTokenStore.js';
import { shareCsv } from './shareCsv.js';

export const deviceParts = {
  MapView: NativeMapView,
  DateTimePicker: Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
  PhotoViewer: NativePhotoViewer,
  tokenStore: secureTokenStore,
  shareCsv,
  shareText: (message) => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
  // React Native's FormData streams a file from this descriptor.
  readUploadFile: (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};

import { useCallback } from 'react';
import ImageViewing from 'react-native-image-viewing';
import PhotoViewerHeader from '../components/posts/PhotoViewerHeader.js';

/** Mounted while open. `sources` are image sources. */
export default function NativePhotoViewer({ sources, initialIndex, onClose }) {
  // The library's own header has no accessibility label and ignores Android's status bar.
  const renderHeader = useCallback(
    ({ imageIndex }) => (
      <PhotoViewerHeader index={imageIndex} count={sources.length} onClose={onClose} />
    ),
    [sources.length, onClose],
  );
  return (
    <ImageViewing
      visible
      images={sources}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={renderHeader}
    />
  );
}

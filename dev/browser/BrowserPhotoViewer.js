import Touchable from '@manita/mobile/components/common/Touchable.js';
import PhotoViewerHeader from '@manita/mobile/components/posts/PhotoViewerHeader.js';
import { layout } from '@manita/mobile/styles/layout.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, StyleSheet, View } from 'react-native';

/** A click on the photo shows the next one. */
export default function BrowserPhotoViewer({ sources, initialIndex, onClose }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const label = t('photos.position', { number: index + 1, count: sources.length });

  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      <View style={styles.viewer}>
        <PhotoViewerHeader index={index} count={sources.length} onClose={onClose} />
        <Touchable
          aria-label={label}
          onPress={() => setIndex((index + 1) % sources.length)}
          style={layout.fill}
        >
          <Image aria-hidden source={sources[index]} resizeMode="contain" style={layout.fill} />
        </Touchable>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'black' } });

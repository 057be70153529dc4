import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { toPhotoSource } from '../../api/photoApi.js';
import { platform } from '../../services/platform.js';
import { layout } from '../../styles/layout.js';
import { colors, radii } from '../../styles/theme.js';
import Touchable from '../common/Touchable.js';

export default function PhotoGallery({ photos }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const sources = photos.map(toPhotoSource);
  if (photos.length === 0) return null;

  return (
    <View style={layout.wrap}>
      {sources.map((source, index) => (
        <Touchable
          key={source.uri}
          aria-label={t('photos.position', { number: index + 1, count: photos.length })}
          onPress={() => setOpenIndex(index)}
          style={styles.cell}
        >
          <Image
            aria-hidden
            source={source}
            style={[styles.photo, photos.length === 1 && styles.onlyPhoto]}
          />
        </Touchable>
      ))}
      {openIndex !== null && (
        <platform.PhotoViewer
          sources={sources}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '45%' },
  photo: { height: 140, borderRadius: radii.card, backgroundColor: colors.inset },
  onlyPhoto: { height: 220 },
});

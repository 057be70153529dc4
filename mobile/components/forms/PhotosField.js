import { MAX_PHOTO_COUNT } from '@manita/rules/photos.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { toPhotoSource } from '../../api/photoApi.js';
import { pickAndUploadPhotos } from '../../services/photoPicker.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import IconButton from '../common/IconButton.js';
import MutationButton from '../common/MutationButton.js';
import Field from './Field.js';

export default function PhotosField({ form }) {
  const { t } = useTranslation();
  const {
    field: { value: photos, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'photos' });

  function addPhotos() {
    return pickAndUploadPhotos({
      maxCount: MAX_PHOTO_COUNT - photos.length,
      onUploaded: (url) => onChange([...form.getValues('photos'), url]),
    });
  }

  return (
    <Field
      label={t('photos.label')}
      error={error?.message}
      counter={`${photos.length}/${MAX_PHOTO_COUNT}`}
    >
      <View style={layout.wrap}>
        {photos.map((url, index) => (
          <View key={url}>
            <Image aria-hidden source={toPhotoSource(url)} style={styles.photo} />
            <IconButton
              icon="trash-outline"
              label={t('photos.removeNumber', { number: index + 1 })}
              color={colors.red}
              style={styles.removeButton}
              onPress={() => onChange(photos.filter((other) => other !== url))}
            />
          </View>
        ))}
      </View>
      {photos.length < MAX_PHOTO_COUNT && (
        <MutationButton
          label={t('photos.add')}
          icon="images-outline"
          variant="secondary"
          mutate={() => form.trackUpload(addPhotos())}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: 120, height: 120, borderRadius: radii.input, backgroundColor: colors.inset },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

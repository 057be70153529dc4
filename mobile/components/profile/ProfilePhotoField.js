import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pickAndUploadPhotos } from '../../services/photoPicker.js';
import { layout } from '../../styles/layout.js';
import Avatar from '../common/Avatar.js';
import Button from '../common/Button.js';
import MutationButton from '../common/MutationButton.js';

export default function ProfilePhotoField({ form }) {
  const { t } = useTranslation();
  const [displayName, photoUrl] = useWatch({
    control: form.control,
    name: ['displayName', 'photoUrl'],
  });
  const setPhotoUrl = (url) => form.setValues({ photoUrl: url });

  return (
    <View style={layout.row}>
      <Avatar person={{ displayName, photoUrl }} size={72} />
      <View style={[layout.fill, layout.tightStack]}>
        <MutationButton
          label={t(photoUrl ? 'photos.change' : 'photos.addOne')}
          variant="secondary"
          mutate={() =>
            form.trackUpload(pickAndUploadPhotos({ maxCount: 1, onUploaded: setPhotoUrl }))
          }
        />
        {photoUrl && (
          <Button label={t('photos.remove')} variant="text" onPress={() => setPhotoUrl(null)} />
        )}
      </View>
    </View>
  );
}

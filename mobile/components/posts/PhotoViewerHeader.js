import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import IconButton from '../common/IconButton.js';
import Pill from '../common/Pill.js';

export default function PhotoViewerHeader({ index, count, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.spread, { padding: spacing.lg, paddingTop: insets.top + spacing.lg }]}>
      <Pill label={t('photos.position', { number: index + 1, count })} />
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

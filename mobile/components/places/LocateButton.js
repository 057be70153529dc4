import { useTranslation } from 'react-i18next';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import SheetButton from '../common/SheetButton.js';

/** The header's "Use my location". It explains why before the system asks for permission. */
export default function LocateButton({ needsPermission, onPress }) {
  const { t } = useTranslation();
  const buttonProps = { icon: 'locate', label: t('places.useMyLocation') };
  if (!needsPermission) return <IconButton {...buttonProps} onPress={onPress} />;

  const renderExplanation = () => (
    <>
      <AppText>{t('discover.whereText')}</AppText>
      <Button {...buttonProps} onPress={onPress} />
    </>
  );
  return <SheetButton {...buttonProps} Trigger={IconButton} renderContent={renderExplanation} />;
}

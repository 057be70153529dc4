import { useTranslation } from 'react-i18next';
import AppText from './AppText.js';
import Button from './Button.js';
import MutationButton from './MutationButton.js';
import SheetButton from './SheetButton.js';

/** A button for a weighty action: a sheet first says what will happen. */
export default function ConfirmButton({
  message,
  confirmLabel,
  mutate,
  onSuccess,
  ...buttonProps
}) {
  const { t } = useTranslation();

  function renderContent(closeSheet) {
    function handleSuccess(result) {
      closeSheet();
      onSuccess?.(result);
    }

    return (
      <>
        <AppText>{message}</AppText>
        <MutationButton
          label={confirmLabel ?? buttonProps.label}
          variant={buttonProps.variant === 'caution' ? 'destructive' : 'primary'}
          mutate={mutate}
          onSuccess={handleSuccess}
        />
        <Button label={t('common.notNow')} variant="text" onPress={closeSheet} />
      </>
    );
  }

  return <SheetButton renderContent={renderContent} {...buttonProps} />;
}

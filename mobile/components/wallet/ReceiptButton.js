import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button.js';

export default function ReceiptButton({ transactionId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('receipt.view')}
      icon="receipt-outline"
      variant="secondary"
      onPress={() => navigation.push('Receipt', { transactionId })}
      {...buttonProps}
    />
  );
}

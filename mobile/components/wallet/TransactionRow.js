import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme.js';
import { formatDate, joinDetails } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import { POST_KIND_ICONS } from '../posts/postStyles.js';

export default function TransactionRow({
  transaction,
  parties,
  amount,
  balanceAfter,
  isIncoming = false,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, type, post, createdAt } = transaction;
  const isPayment = type === 'payment';

  const amounts = (
    <View style={styles.amounts}>
      <AppText variant="strong" color={isIncoming ? colors.teal : colors.text}>
        {amount}
      </AppText>
      {balanceAfter !== undefined && (
        <AppText variant="small">{t('wallet.runningBalance', { hours: balanceAfter })}</AppText>
      )}
    </View>
  );

  return (
    <ListRow
      isCard
      icon={isPayment ? POST_KIND_ICONS[kind] : 'arrow-undo'}
      tone={isIncoming ? 'teal' : 'navy'}
      title={post?.title ?? t(`post.kinds.${kind}`)}
      titleLineCount={2}
      subtitle={joinDetails(
        !isPayment && t(`receipt.types.${type}`),
        parties,
        formatDate(createdAt, 'day'),
      )}
      trailing={amounts}
      onPress={() => navigation.navigate('Receipt', { transactionId: id })}
    />
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });

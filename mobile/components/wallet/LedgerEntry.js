import dayjs from 'dayjs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import { formatDate, formatName, formatSignedHours } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import TransactionRow from './TransactionRow.js';

/** A wallet row, under the name of its month when it is that month's newest. */
function LedgerEntry({ entry, newerEntry }) {
  // Subscribes this memoized row to language changes.
  useTranslation();
  const { hours, balanceAfter, counterpart, createdAt } = entry;
  const startsMonth = !newerEntry || !dayjs(createdAt).isSame(newerEntry.createdAt, 'month');

  return (
    <View>
      {startsMonth && (
        <AppText role="heading" variant="label" style={styles.month}>
          {formatDate(createdAt, 'month')}
        </AppText>
      )}
      <TransactionRow
        transaction={entry}
        parties={formatName(counterpart)}
        amount={formatSignedHours(hours)}
        balanceAfter={balanceAfter}
        isIncoming={hours > 0}
      />
    </View>
  );
}

export default memo(LedgerEntry);

const styles = StyleSheet.create({
  month: { paddingBottom: spacing.sm, paddingTop: spacing.xs, textTransform: 'uppercase' },
});

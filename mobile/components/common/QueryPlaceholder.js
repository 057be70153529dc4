import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusyAction } from '../../hooks/useBusyAction.js';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import { translateError } from '../../utils/errorMessages.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

const SKELETON_WIDTHS = ['45%', '90%', '70%'];

function LoadingSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {[1, 0.5].map((opacity) => (
        <View key={opacity} style={[layout.card, { opacity }]}>
          {SKELETON_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** What a query shows while it has no data: loading, offline, refused or failed. */
export default function QueryPlaceholder({ query: { error, refresh } }) {
  const { t } = useTranslation();
  const retry = useBusyAction(refresh);

  if (!error) return <LoadingSkeleton />;
  if (error.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('query.notCachedTitle')}
        text={t('query.notCachedText')}
      />
    );
  }
  if (error.status === 403 || error.status === 404) {
    return <EmptyState icon="eye-off" tone="neutral" title={translateError(error)} />;
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="red"
      title={t('query.failedTitle')}
      text={t('query.failedText')}
    >
      <Button
        label={t('common.retry')}
        variant="secondary"
        isBusy={retry.isBusy}
        onPress={retry.run}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  line: { height: 14, borderRadius: 7, backgroundColor: colors.border },
});

import { ErrorBoundary } from '@sentry/react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clearQueries } from '../../services/queries.js';
import { colors, spacing } from '../../styles/theme.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

function CrashFallback({ resetError }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fallback}>
      <EmptyState
        icon="alert-circle"
        tone="red"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
      >
        <Button label={t('common.retry')} onPress={resetError} />
      </EmptyState>
    </View>
  );
}

/** Retrying drops the cache, because cached data may be what failed to render. */
export default function CrashBoundary({ children }) {
  return (
    <ErrorBoundary fallback={CrashFallback} onReset={clearQueries}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.page,
  },
});

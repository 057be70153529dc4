import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar from '../../components/common/ActionBar.js';
import Brand from '../../components/common/Brand.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import ErrorNotice from '../../components/common/ErrorNotice.js';
import LanguageSwitch from '../../components/common/LanguageSwitch.js';
import ListRow from '../../components/common/ListRow.js';
import { useBusyAction } from '../../hooks/useBusyAction.js';
import { setLanguage } from '../../services/i18n.js';
import { signIn } from '../../services/session.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';

const BENEFITS = [
  { key: 'help', icon: 'hand-left', tone: 'navy' },
  { key: 'spend', icon: 'time', tone: 'gold' },
  { key: 'free', icon: 'heart', tone: 'teal' },
];

export default function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const signInAction = useBusyAction(signIn);

  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={layout.page}>
        <View style={styles.language}>
          <LanguageSwitch onChange={setLanguage} />
        </View>
        <View style={styles.introduction}>
          <Brand />
          <Card>
            {BENEFITS.map(({ key, icon, tone }) => (
              <ListRow
                key={key}
                icon={icon}
                tone={tone}
                title={t(`signIn.benefits.${key}.title`)}
                subtitle={t(`signIn.benefits.${key}.text`)}
              />
            ))}
          </Card>
        </View>
      </ScrollView>
      <ActionBar>
        {signInAction.hasFailed && <ErrorNotice message={t('signIn.failed')} />}
        <Button
          label={t('signIn.google')}
          icon="logo-google"
          isBusy={signInAction.isBusy}
          onPress={signInAction.run}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', minWidth: 170 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});

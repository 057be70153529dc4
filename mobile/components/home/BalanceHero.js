import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatSignedHours } from '../../utils/format.js';
import Button from '../common/Button.js';
import ButtonRow from '../common/ButtonRow.js';
import Hero from '../common/Hero.js';

export default function BalanceHero({ home, communityId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Hero
      label={t('wallet.balance')}
      title={formatSignedHours(home.balance)}
      titleVariant="display"
      subtitle={t('wallet.spendable', { count: home.spendable })}
    >
      {(communityId !== undefined || home.entryCount > 0) && (
        <ButtonRow>
          {communityId && (
            <Button
              label={t('jobs.askForHelp')}
              variant="gold"
              onPress={() => navigation.navigate('PostComposer', { communityId })}
            />
          )}
          <Button
            label={t('jobs.myJobs')}
            variant="onNavy"
            onPress={() => navigation.navigate('MyJobs')}
          />
        </ButtonRow>
      )}
    </Hero>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TICKETS_URL } from '../../api/accountApi.js';
import ActionBar from '../../components/common/ActionBar.js';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import EmptyState from '../../components/common/EmptyState.js';
import Notice from '../../components/common/Notice.js';
import PagedList from '../../components/common/PagedList.js';
import Pill from '../../components/common/Pill.js';
import Screen from '../../components/common/Screen.js';
import { POST_STATUS_STYLES } from '../../components/posts/postStyles.js';
import { useQuery } from '../../hooks/useQuery.js';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import { formatDate } from '../../utils/format.js';

function TicketCard({ ticket }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.spread}>
        <Pill
          {...POST_STATUS_STYLES[ticket.status]}
          label={t(`support.statuses.${ticket.status}`)}
        />
        <AppText variant="small">{formatDate(ticket.createdAt, 'day')}</AppText>
      </View>
      <View style={layout.tightStack}>
        <AppText variant="strong">{ticket.subject}</AppText>
        <AppText color={colors.secondary}>{ticket.body}</AppText>
      </View>
      {ticket.answer && <Notice tone="teal" title={t('support.answer')} text={ticket.answer} />}
    </Card>
  );
}

export default function SupportScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useQuery(TICKETS_URL);
  return (
    <Screen
      title={t('support.title')}
      footer={
        <ActionBar>
          <Button
            label={t('support.newTicket')}
            icon="create-outline"
            onPress={() => navigation.navigate('NewTicket')}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState icon="help-buoy" title={t('support.emptyTitle')} text={t('support.text')} />
        }
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { buildReceiptUrl } from '../../api/walletApi.js';
import Card from '../../components/common/Card.js';
import Hero from '../../components/common/Hero.js';
import ListRow from '../../components/common/ListRow.js';
import PersonRow from '../../components/common/PersonRow.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import Quote from '../../components/common/Quote.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import ValueTable from '../../components/common/ValueTable.js';
import { POST_KIND_ICONS } from '../../components/posts/postStyles.js';
import CorrectionButton from '../../components/wallet/CorrectionButton.js';
import ReceiptButton from '../../components/wallet/ReceiptButton.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatDate, formatHours, formatName, joinDetails } from '../../utils/format.js';

const REFERENCE_LENGTH = 8;

function ReversalCard({ reversal }) {
  const { t } = useTranslation();
  const { type, hours, correctedBy, createdAt, reason } = reversal;
  return (
    <Card
      icon="arrow-undo"
      tone="gold"
      title={joinDetails(t(`receipt.types.${type}`), formatHours(hours))}
      subtitle={joinDetails(
        correctedBy && formatName(correctedBy),
        formatDate(createdAt, 'dayAndTime'),
      )}
    >
      <Quote text={reason} />
    </Card>
  );
}

export default function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useQuery(buildReceiptUrl(route.params.transactionId));
  const receipt = query.data;
  if (!receipt) return <PlaceholderScreen title={t('receipt.title')} query={query} />;

  const { id, type, kind, hours, netHours, payer, recipient, post, reversals, reversesId } =
    receipt;
  const rows = [
    reversals.length > 0 && { label: t('receipt.net'), value: formatHours(netHours) },
    { label: t('receipt.reference'), value: id.slice(0, REFERENCE_LENGTH) },
  ];

  return (
    <ScrollScreen title={t('receipt.title')}>
      <Hero
        label={t(`receipt.types.${type}`)}
        title={formatHours(hours)}
        titleVariant="display"
        subtitle={formatDate(receipt.createdAt, 'full')}
      />
      <Card>
        <PersonRow person={payer} subtitle={t('receipt.payer')} />
        <PersonRow person={recipient} subtitle={t('receipt.recipient')} />
        {post && (
          <ListRow
            icon={POST_KIND_ICONS[kind]}
            title={post.title}
            subtitle={t(`post.kinds.${kind}`)}
            onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
          />
        )}
        <ValueTable rows={rows} />
      </Card>
      {(reversesId ? [receipt] : reversals).map((reversal) => (
        <ReversalCard key={reversal.id} reversal={reversal} />
      ))}
      {reversesId && <ReceiptButton label={t('receipt.viewOriginal')} transactionId={reversesId} />}
      {receipt.viewer.isAdmin && !reversesId && netHours > 0 && (
        <CorrectionButton payment={receipt} />
      )}
    </ScrollScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { formatDate, formatName, joinDetails } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';
import PostPricePill from '../posts/PostPricePill.js';
import PostStatusPill from '../posts/PostStatusPill.js';

/** A job as its parties and admins see it in a list. */
export default function JobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: postId, title, author, helper, owedHours, disputeHours } = job;

  return (
    <Touchable
      onPress={() => navigation.navigate(helper ? 'JobProgress' : 'PostDetail', { postId })}
      style={layout.card}
    >
      <View style={layout.spread}>
        <PostStatusPill post={job} />
        <PostPricePill post={job} />
      </View>
      <View style={layout.tightStack}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">
          {joinDetails(
            helper
              ? t('jobs.parties', { helper: formatName(helper), author: formatName(author) })
              : formatName(author),
            formatDate(job.createdAt, 'day'),
          )}
        </AppText>
        {job.status === 'disputed' && (
          <AppText variant="label">
            {t('disputes.figures', { claimed: owedHours, offered: disputeHours })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

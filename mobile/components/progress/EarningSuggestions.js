import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buildBoardUrl } from '../../api/postApi.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { colors } from '../../styles/theme.js';
import { formatName } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import ListRow from '../common/ListRow.js';
import SectionHeading from '../common/SectionHeading.js';
import PostPricePill from '../posts/PostPricePill.js';

const MAX_JOB_COUNT = 3;

/** Lists open jobs that someone short of hours could do, those that match their skills first. */
export default function EarningSuggestions({ communityId, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const { data } = useQuery(buildBoardUrl({ communityId, kind: 'job' }));
  if (!data) return null;

  function openJob(postId) {
    onNavigate?.();
    navigation.navigate('PostDetail', { postId });
  }

  const jobs = data.items.filter((job) => job.authorId !== userId).slice(0, MAX_JOB_COUNT);
  return (
    <>
      <SectionHeading title={t('progress.earnTitle')} />
      {jobs.length === 0 && <AppText color={colors.secondary}>{t('progress.earnEmpty')}</AppText>}
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          isCard
          icon="hand-left"
          title={job.title}
          subtitle={formatName(job.author)}
          trailing={<PostPricePill post={job} />}
          onPress={() => openJob(job.id)}
        />
      ))}
    </>
  );
}

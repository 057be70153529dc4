import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatName } from '../../utils/format.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import SectionHeading from '../common/SectionHeading.js';

const TASK_STYLES = {
  pay_overdue: { icon: 'alert-circle', tone: 'red', screenName: 'JobProgress' },
  confirm_hours: { icon: 'checkmark-done', screenName: 'JobProgress' },
  answer_dispute: { icon: 'chatbox-ellipses', tone: 'red', screenName: 'JobProgress' },
  rule_dispute: { icon: 'warning', tone: 'red', screenName: 'JobProgress' },
  choose_helper: { icon: 'people', screenName: 'PostDetail' },
  answer_invitation: { icon: 'mail-open', screenName: 'PostDetail' },
  finish_job: { icon: 'hammer', screenName: 'JobProgress' },
  receive_item: { icon: 'cube', screenName: 'PostDetail' },
  review_requests: { icon: 'person-add', screenName: 'Members' },
};

export default function TaskList({ tasks }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tasks.length === 0) return null;

  function renderTask({ id, type, post, community, person, hours, count }) {
    const { icon, tone = 'gold', screenName } = TASK_STYLES[type];
    const params = post ? { postId: id } : { communityId: id, status: 'pending' };
    return (
      <ListRow
        key={id}
        icon={icon}
        tone={tone}
        title={t(`tasks.${type}`, { name: person && formatName(person), hours, count })}
        subtitleLineCount={2}
        subtitle={post?.title ?? community.name}
        onPress={() => navigation.navigate(screenName, params)}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t('home.needsYou')} />
      <Card>{tasks.map(renderTask)}</Card>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../stores/sessionStore.js';
import { layout } from '../../styles/layout.js';
import { formatTimeAgo, joinDetails } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import PersonRow from '../common/PersonRow.js';
import SkillPills from '../common/SkillPills.js';
import PhotoGallery from './PhotoGallery.js';
import PostFacts from './PostFacts.js';
import PostPricePill from './PostPricePill.js';
import PostStatusPill from './PostStatusPill.js';

export default function PostOverview({ post }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <>
      {post.isRemoved && <Notice tone="red" text={t('post.removedNotice')} />}
      <PhotoGallery photos={post.photos} />
      <Card>
        <View style={layout.spread}>
          <PostStatusPill post={post} />
          <PostPricePill post={post} />
        </View>
        <AppText role="heading" variant="title">
          {post.title}
        </AppText>
        {post.description !== '' && <AppText selectable>{post.description}</AppText>}
        <SkillPills
          skills={post.skills}
          matchingWith={post.authorId === user.id ? [] : user.skills}
        />
        <PostFacts post={post} />
        <PersonRow
          person={post.author}
          subtitle={joinDetails(post.community?.name, formatTimeAgo(post.createdAt))}
        />
      </Card>
    </>
  );
}

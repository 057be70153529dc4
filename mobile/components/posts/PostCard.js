import { findMatchingSkills } from '@manita/rules/skills.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { toPhotoSource } from '../../api/photoApi.js';
import { useCurrentUser } from '../../stores/sessionStore.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import { formatName } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Fact from '../common/Fact.js';
import IconButton from '../common/IconButton.js';
import SkillPills from '../common/SkillPills.js';
import Touchable from '../common/Touchable.js';
import PostFacts from './PostFacts.js';
import PostPricePill from './PostPricePill.js';
import PostStatusPill from './PostStatusPill.js';
import RemovePostButton from './RemovePostButton.js';

const MAX_SHOWN_SKILL_COUNT = 3;

function RemoveTrigger({ label, disabled, onPress }) {
  return (
    <IconButton
      icon="trash-outline"
      label={label}
      color={colors.muted}
      disabled={disabled}
      onPress={onPress}
      style={styles.removeButton}
    />
  );
}

function PostCard({ post, canRemove = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const ownSkills = post.authorId === user.id ? [] : user.skills;
  const isSkillMatch = findMatchingSkills(post.skills, ownSkills).length > 0;

  return (
    <View>
      <Touchable
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
        style={[layout.card, styles.card]}
      >
        {post.photos.length > 0 && (
          <Image aria-hidden source={toPhotoSource(post.photos[0])} style={styles.photo} />
        )}
        {isSkillMatch && (
          <AppText variant="small" color={colors.teal}>
            {t('jobs.matchesSkills')}
          </AppText>
        )}
        <View style={styles.titleRow}>
          <AppText variant="strong" style={layout.fill}>
            {post.title}
          </AppText>
          <PostPricePill post={post} />
        </View>
        {post.description !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {post.description}
          </AppText>
        )}
        <SkillPills
          skills={post.skills}
          matchingWith={ownSkills}
          maxCount={MAX_SHOWN_SKILL_COUNT}
        />
        <View style={[layout.wrap, canRemove && styles.besideRemoveButton]}>
          {post.status !== 'open' && <PostStatusPill post={post} />}
          <Fact icon="person-outline" text={formatName(post.author)} />
          <PostFacts post={post} />
        </View>
      </Touchable>
      {canRemove && <RemovePostButton post={post} Trigger={RemoveTrigger} />}
    </View>
  );
}

export default memo(PostCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  photo: { height: 140, borderRadius: radii.tile, backgroundColor: colors.inset },
  besideRemoveButton: { paddingRight: spacing.xxl },
  removeButton: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    backgroundColor: colors.card,
  },
});

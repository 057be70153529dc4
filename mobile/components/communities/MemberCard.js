import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUserId } from '../../stores/sessionStore.js';
import { layout } from '../../styles/layout.js';
import { formatName, formatSkills, joinDetails } from '../../utils/format.js';
import ButtonRow from '../common/ButtonRow.js';
import Card from '../common/Card.js';
import IconButton from '../common/IconButton.js';
import Notice from '../common/Notice.js';
import PersonRow from '../common/PersonRow.js';
import Quote from '../common/Quote.js';
import MemberActionButton from './MemberActionButton.js';

function listAdminActions({ status, role }, isSelf) {
  if (status === 'pending') return [{ actionName: 'decline' }, { actionName: 'approve' }];
  if (status === 'removed') return [{ actionName: 'readmit' }];
  if (isSelf) return [{ actionName: 'demote', textKey: 'stepDown' }];
  return [{ actionName: role === 'admin' ? 'demote' : 'promote' }, { actionName: 'remove' }];
}

export default function MemberCard({ communityId, member, viewerRole, children }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isSelf = member.userId === useCurrentUserId();
  const isActive = member.status === 'active';
  const canManage = viewerRole === 'admin';

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <PersonRow
            person={member}
            hasChevron={!canManage}
            subtitle={joinDetails(
              member.role === 'admin' && t('members.admin'),
              formatSkills(member.skills),
            )}
          />
        </View>
        {canManage && isActive && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
            label={t('members.manage', { name: formatName(member) })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <Quote text={member.introduction} />
      {member.wasRemoved && <Notice tone="gold" text={t('members.wasRemoved')} />}
      {canManage && (isExpanded || !isActive) && (
        <ButtonRow>
          {listAdminActions(member, isSelf).map((action) => (
            <MemberActionButton
              key={action.actionName}
              communityId={communityId}
              member={member}
              {...action}
            />
          ))}
        </ButtonRow>
      )}
      {children}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import SectionHeading from '../common/SectionHeading.js';

const STEPS = [
  { key: 'invite', icon: 'share-social', screenName: 'Invite' },
  { key: 'firstJob', icon: 'hand-left', screenName: 'PostComposer' },
  { key: 'firstMember', icon: 'person-add', screenName: 'Members' },
  { key: 'secondAdmin', icon: 'shield-checkmark', screenName: 'Members' },
  { key: 'firstExchange', icon: 'swap-horizontal', screenName: 'MyJobs' },
];

/** Shown to admins until every step is done. */
export default function FounderChecklist({ community: { id, checklist } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneCount = STEPS.filter(({ key }) => checklist?.[key]).length;
  if (!checklist || doneCount === STEPS.length) return null;

  return (
    <>
      <SectionHeading title={t('checklist.title', { doneCount, stepCount: STEPS.length })} />
      <Card>
        {STEPS.map(({ key, icon, screenName }) =>
          checklist[key] ? (
            <ListRow
              key={key}
              icon="checkmark"
              tone="teal"
              title={t(`checklist.steps.${key}.title`)}
              subtitle={t('checklist.done')}
            />
          ) : (
            <ListRow
              key={key}
              icon={icon}
              tone="gold"
              title={t(`checklist.steps.${key}.title`)}
              subtitle={t(`checklist.steps.${key}.text`)}
              onPress={() => navigation.navigate(screenName, { communityId: id })}
            />
          ),
        )}
      </Card>
    </>
  );
}

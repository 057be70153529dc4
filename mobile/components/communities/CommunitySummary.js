import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { joinDetails } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Fact from '../common/Fact.js';
import ListRow from '../common/ListRow.js';
import Pill from '../common/Pill.js';

export const JOIN_MODE_ICONS = { open: 'lock-open', approval: 'shield-checkmark' };

export default function CommunitySummary({ community }) {
  const { t } = useTranslation();
  const { name, description, town, distanceKm, memberCount, openJobCount, joinMode, membership } =
    community;
  const distance =
    distanceKm !== undefined && t('community.distance', { count: Math.round(distanceKm) });

  return (
    <>
      <ListRow icon="people" title={name} subtitle={joinDetails(town, distance)} />
      {description !== '' && (
        <AppText variant="caption" numberOfLines={2}>
          {description}
        </AppText>
      )}
      <View style={layout.wrap}>
        {membership?.status === 'active' && (
          <Pill tone="teal" icon="checkmark" label={t(`community.ownRole.${membership.role}`)} />
        )}
        <Pill
          tone="navy"
          icon={JOIN_MODE_ICONS[joinMode]}
          label={t(`community.joinModes.${joinMode}.label`)}
        />
        <Fact icon="person-outline" text={t('community.memberCount', { count: memberCount })} />
        <Fact
          icon="hand-left-outline"
          text={t('community.openJobCount', { count: openJobCount })}
        />
      </View>
    </>
  );
}

import {
  COMMUNITY_DESCRIPTION_LIMITS,
  COMMUNITY_NAME_LIMITS,
  JOIN_MODES,
} from '@manita/rules/communities.js';
import { useTranslation } from 'react-i18next';
import Card from '../common/Card.js';
import ChoiceField from '../forms/ChoiceField.js';
import TextField from '../forms/TextField.js';
import CommunityAreaFields from './CommunityAreaFields.js';
import { JOIN_MODE_ICONS } from './CommunitySummary.js';

/** The fields that starting and editing a community share. `children` follow the area. */
export default function CommunityFields({ form, children }) {
  const { t } = useTranslation();
  const joinModeOptions = JOIN_MODES.map((value) => ({
    value,
    icon: JOIN_MODE_ICONS[value],
    label: t(`community.joinModes.${value}.label`),
    description: t(`community.joinModes.${value}.description`),
  }));

  return (
    <>
      <Card icon="create" title={t('communityForm.aboutTitle')}>
        <TextField
          form={form}
          name="name"
          label={t('communityForm.name')}
          placeholder={t('communityForm.namePlaceholder')}
          limits={COMMUNITY_NAME_LIMITS}
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="description"
          label={t('forms.description')}
          limits={COMMUNITY_DESCRIPTION_LIMITS}
        />
      </Card>
      <Card
        icon="map"
        tone="teal"
        title={t('communityForm.areaTitle')}
        subtitle={t('communityForm.areaText')}
      >
        <CommunityAreaFields form={form} />
      </Card>
      {children}
      <Card icon="key" tone="gold" title={t('communityForm.joinTitle')}>
        <ChoiceField
          form={form}
          name="joinMode"
          label={t('communityForm.joinTitle')}
          options={joinModeOptions}
        />
      </Card>
    </>
  );
}

import { communityUpdateSchema } from '@manita/rules/communities.js';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildCommunityUrl, updateCommunity } from '../../api/communityApi.js';
import Notice from '../../components/common/Notice.js';
import PlaceholderScreen from '../../components/common/PlaceholderScreen.js';
import CommunityFields from '../../components/communities/CommunityFields.js';
import FormScreen from '../../components/forms/FormScreen.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useQuery } from '../../hooks/useQuery.js';

function EditCommunityForm({ community }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAppForm({
    schema: communityUpdateSchema,
    defaultValues: pick(community, Object.keys(communityUpdateSchema.shape)),
    draftKey: `community.${community.id}`,
    savesEditsOnly: true,
    save: (values) => updateCommunity(community.id, values),
    onSuccess: () => navigation.goBack(),
  });
  const [initialJoinMode] = useState(community.joinMode);
  const joinMode = useWatch({ control: form.control, name: 'joinMode' });
  const willAdmitRequests =
    joinMode === 'open' && initialJoinMode !== 'open' && community.pendingCount > 0;

  return (
    <FormScreen title={t('admin.editDetails')} form={form} submitLabel={t('common.save')}>
      <CommunityFields form={form} />
      {willAdmitRequests && <Notice tone="gold" text={t('communityForm.willAdmitRequests')} />}
    </FormScreen>
  );
}

export default function EditCommunityScreen({ route }) {
  const { t } = useTranslation();
  const query = useQuery(buildCommunityUrl(route.params.communityId));
  if (!query.data) return <PlaceholderScreen title={t('admin.editDetails')} query={query} />;
  return <EditCommunityForm community={query.data} />;
}

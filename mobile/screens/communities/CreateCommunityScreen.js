import { communitySchema } from '@manita/rules/communities.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createCommunity } from '../../api/communityApi.js';
import Card from '../../components/common/Card.js';
import Hero from '../../components/common/Hero.js';
import SectionHeading from '../../components/common/SectionHeading.js';
import CommunityFields from '../../components/communities/CommunityFields.js';
import CommunitySummary from '../../components/communities/CommunitySummary.js';
import CoveringCommunities from '../../components/communities/CoveringCommunities.js';
import FormScreen from '../../components/forms/FormScreen.js';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useNearestPlace } from '../../hooks/useNearestPlace.js';
import { selectCommunity } from '../../stores/preferenceStore.js';
import { useCurrentUser } from '../../stores/sessionStore.js';
import { toPosition, toPublicPosition } from '../../utils/positions.js';

const DEFAULT_VALUES = { name: '', description: '', radiusKm: 10, joinMode: 'open' };

function toCenterFields(position) {
  return { centerLat: position?.lat ?? null, centerLng: position?.lng ?? null };
}

function CommunityPreview({ form, center }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const place = useNearestPlace(center);
  const name = values.name.trim() || t('communityForm.previewName');

  return (
    <>
      <SectionHeading title={t('communityForm.previewTitle')} />
      <Card>
        <CommunitySummary
          community={{ ...values, name, town: place?.name, memberCount: 1, openJobCount: 0 }}
        />
      </Card>
    </>
  );
}

export default function CreateCommunityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { homeLat, homeLng } = useCurrentUser();
  const carriedCenter = route.params?.center;

  const form = useAppForm({
    schema: communitySchema,
    defaultValues: {
      ...DEFAULT_VALUES,
      ...toCenterFields(toPublicPosition(toPosition(homeLat, homeLng))),
    },
    overrides: carriedCenter && toCenterFields(carriedCenter),
    draftKey: 'community',
    save: (values, id) => createCommunity({ ...values, id }),
    onSuccess({ id }) {
      selectCommunity(id);
      navigation.replace('CommunityDetail', { communityId: id });
    },
  });
  const center = toPosition(
    ...useWatch({ control: form.control, name: ['centerLat', 'centerLng'] }),
  );

  return (
    <FormScreen title={t('community.start')} form={form} submitLabel={t('communityForm.create')}>
      <Hero title={t('communityForm.heroTitle')} subtitle={t('communityForm.heroText')} />
      <CommunityFields form={form}>
        <CoveringCommunities center={center} />
      </CommunityFields>
      <CommunityPreview form={form} center={center} />
    </FormScreen>
  );
}

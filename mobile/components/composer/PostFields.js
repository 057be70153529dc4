import { mayPayLate } from '@manita/rules/jobs.js';
import {
  DESCRIPTION_LIMITS,
  EXPERIENCE_CATEGORIES,
  ITEM_MODES,
  PLACE_TEXT_LIMITS,
  TITLE_LIMITS,
} from '@manita/rules/posts.js';
import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WALLET_SUMMARY_URL } from '../../api/walletApi.js';
import { useQuery } from '../../hooks/useQuery.js';
import Card from '../common/Card.js';
import ChipField from '../forms/ChipField.js';
import ChoiceField from '../forms/ChoiceField.js';
import DateTimeField from '../forms/DateTimeField.js';
import HoursField from '../forms/HoursField.js';
import NumberField from '../forms/NumberField.js';
import PhotosField from '../forms/PhotosField.js';
import SkillsField from '../forms/SkillsField.js';
import TextField from '../forms/TextField.js';
import BudgetWarning from '../jobs/BudgetWarning.js';
import { POST_KIND_ICONS } from '../posts/postStyles.js';
import StarterIdeas from './StarterIdeas.js';

const JOB_HOUR_PRESETS = [0.5, 1, 2, 3];

function PlaceField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="placeText"
      icon="location-outline"
      label={t('composer.place')}
      hint={t('composer.placeHint')}
      limits={PLACE_TEXT_LIMITS}
    />
  );
}

function JobFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Card
        icon="time"
        tone="gold"
        title={t('composer.timeTitle')}
        subtitle={t('composer.timeText')}
      >
        <HoursField
          form={form}
          name="estHours"
          label={t('composer.estHours')}
          presetHours={JOB_HOUR_PRESETS}
        />
        <EstimateWarning form={form} />
      </Card>
      <Card icon="list" tone="teal" title={t('composer.detailsTitle')}>
        <SkillsField form={form} label={t('composer.skills')} />
        <DateTimeField form={form} name="startsAt" label={t('composer.date')} isClearable />
        <PlaceField form={form} />
      </Card>
    </>
  );
}

function EstimateWarning({ form }) {
  const estHours = useWatch({ control: form.control, name: 'estHours' });
  const { data: budget } = useQuery(WALLET_SUMMARY_URL);
  return (
    budget && mayPayLate(budget, estHours) && <BudgetWarning budget={budget} hours={estHours} />
  );
}

function ExperienceFields({ form }) {
  const { t } = useTranslation();
  const startsAt = useWatch({ control: form.control, name: 'startsAt' });
  const categoryOptions = EXPERIENCE_CATEGORIES.map((value) => ({
    value,
    label: t(`experience.categories.${value}`),
  }));
  return (
    <Card icon="ticket" tone="violet" title={t('composer.detailsTitle')}>
      <ChipField
        form={form}
        name="category"
        label={t('composer.category')}
        options={categoryOptions}
      />
      <DateTimeField form={form} name="startsAt" label={t('composer.start')} />
      <DateTimeField
        form={form}
        name="endsAt"
        label={t('composer.end')}
        suggestedDate={startsAt && dayjs(startsAt).add(2, 'hour')}
      />
      <PlaceField form={form} />
      <NumberField
        form={form}
        name="capacity"
        icon="people-outline"
        label={t('composer.capacity')}
      />
      <HoursField
        form={form}
        name="credits"
        label={t('composer.cost')}
        hint={t('composer.costHint')}
      />
    </Card>
  );
}

function ItemFields({ form }) {
  const { t } = useTranslation();
  const modeOptions = ITEM_MODES.map((value) => ({
    value,
    icon: value === 'offer' ? 'gift' : 'search',
    label: t(`item.modes.${value}.label`),
    description: t(`item.modes.${value}.description`),
  }));
  return (
    <Card icon="cube" tone="teal" title={t('composer.detailsTitle')}>
      <ChoiceField
        form={form}
        name="itemMode"
        label={t('composer.itemMode')}
        options={modeOptions}
      />
      <PhotosField form={form} />
      <HoursField
        form={form}
        name="credits"
        label={t('composer.price')}
        hint={t('composer.priceHint')}
      />
    </Card>
  );
}

const FIELDS_BY_KIND = { job: JobFields, experience: ExperienceFields, item: ItemFields };

/** The fields that writing and editing a post share. */
export default function PostFields({ form, kind }) {
  const { t } = useTranslation();
  const KindFields = FIELDS_BY_KIND[kind];
  return (
    <>
      <Card icon={POST_KIND_ICONS[kind]} title={t(`composer.prompts.${kind}`)}>
        <TextField form={form} name="title" label={t('composer.postTitle')} limits={TITLE_LIMITS} />
        {kind === 'job' && <StarterIdeas form={form} />}
        <TextField
          form={form}
          name="description"
          label={t('forms.description')}
          limits={DESCRIPTION_LIMITS}
        />
      </Card>
      <KindFields form={form} />
    </>
  );
}

import { getSkillLabel } from '@manita/rules/skills.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../common/Chip.js';
import HorizontalScroller from '../common/HorizontalScroller.js';
import Field from '../forms/Field.js';

const IDEAS = [
  { key: 'garden', skill: 'gardening', estHours: 2 },
  { key: 'phone', skill: 'computers', estHours: 1 },
  { key: 'dog', skill: 'pet care', estHours: 1 },
  { key: 'shelf', skill: 'home repairs', estHours: 1 },
  { key: 'lift', skill: 'transport', estHours: 1.5 },
];

/** Fills a job's title, skill and hours with one tap. Shown while the title is empty. */
export default function StarterIdeas({ form }) {
  const { t, i18n } = useTranslation();
  const title = useWatch({ control: form.control, name: 'title' });
  if (title !== '') return null;

  return (
    <Field label={t('composer.ideasLabel')}>
      <HorizontalScroller>
        {IDEAS.map(({ key, skill, estHours }) => {
          const label = t(`composer.ideas.${key}`);
          return (
            <Chip
              key={key}
              label={label}
              onPress={() =>
                form.setValues({
                  title: label,
                  estHours,
                  skills: [getSkillLabel(skill, i18n.language)],
                })
              }
            />
          );
        })}
      </HorizontalScroller>
    </Field>
  );
}

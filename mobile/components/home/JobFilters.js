import { getSkillKey, getSkillLabel, removeDuplicateSkills } from '@manita/rules/skills.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../stores/sessionStore.js';
import ChipGroup from '../common/ChipGroup.js';
import SearchBox from '../forms/SearchBox.js';

const MAX_SKILL_FILTER_COUNT = 12;

/** Offers the reader's own skills as filters, then those of the unfiltered `jobs`. */
export default function JobFilters({ jobs, search, skill, onSkillChange }) {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const options = removeDuplicateSkills([...user.skills, ...jobs.flatMap((job) => job.skills)])
    .slice(0, MAX_SKILL_FILTER_COUNT)
    .map((name) => ({ value: getSkillKey(name), label: getSkillLabel(name, i18n.language) }));

  return (
    <>
      <SearchBox label={t('home.searchJobs')} search={search} />
      {options.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('profile.skills')}
          options={[{ label: t('home.allSkills') }, ...options]}
          value={skill}
          onChange={onSkillChange}
        />
      )}
    </>
  );
}

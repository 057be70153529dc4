import { findMatchingSkills, getSkillLabel } from '@manita/rules/skills.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import Pill from './Pill.js';

/** Shows skills in the reader's language, with those among `matchingWith` first and ticked. */
export default function SkillPills({ skills, matchingWith = [], maxCount = skills.length }) {
  const { i18n } = useTranslation();
  if (skills.length === 0) return null;

  const matchingSkills = findMatchingSkills(skills, matchingWith);
  const shownSkills = [...new Set([...matchingSkills, ...skills])].slice(0, maxCount);
  return (
    <View style={layout.wrap}>
      {shownSkills.map((skill) => (
        <Pill
          key={skill}
          label={getSkillLabel(skill, i18n.language)}
          {...(matchingSkills.includes(skill)
            ? { tone: 'teal', icon: 'checkmark' }
            : { tone: 'navy' })}
        />
      ))}
      {skills.length > maxCount && <Pill label={`+${skills.length - maxCount}`} />}
    </View>
  );
}

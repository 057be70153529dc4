import { SKILL_CATALOG } from '@manita/rules/skillCatalog.js';
import {
  buildSearchText,
  getSkillKey,
  getSkillLabel,
  MAX_SKILL_COUNT,
  removeDuplicateSkills,
} from '@manita/rules/skills.js';
import { foldText } from '@manita/rules/text.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import Chip from '../common/Chip.js';
import HorizontalScroller from '../common/HorizontalScroller.js';
import Field from './Field.js';
import InputButton from './InputButton.js';
import TextBox from './TextBox.js';

const MAX_SUGGESTION_COUNT = 12;
const TAG_SEPARATOR = /[,;\n]/;

function suggestSkills(text, chosenSkills, language) {
  const chosenKeys = chosenSkills.map(getSkillKey);
  return Object.keys(SKILL_CATALOG)
    .filter(
      (key) => !chosenKeys.includes(key) && buildSearchText([], [key]).includes(foldText(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((key) => getSkillLabel(key, language));
}

/** Tag entry. Text that is still being typed is the value's last tag, so saving never loses it. */
export default function SkillsField({ form, label, hint }) {
  const { t, i18n } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'skills' });
  const [typedText, setTypedText] = useState('');
  const text = value.at(-1) === typedText ? typedText : '';
  const skills = text ? value.slice(0, -1) : value;

  function updateSkills(newSkills, newText = '') {
    setTypedText(newText);
    onChange(
      [...removeDuplicateSkills(newSkills.map((skill) => skill.trim())), newText].filter(Boolean),
    );
  }

  function handleChangeText(newText) {
    const parts = newText.split(TAG_SEPARATOR);
    updateSkills([...skills, ...parts.slice(0, -1)], parts.at(-1).trimStart());
  }

  const addSkill = (skill) => updateSkills([...skills, skill]);
  // An error on one tag arrives as a sparse array.
  const errorMessage = Array.isArray(error) ? error.find(Boolean).message : error?.message;

  return (
    <Field
      label={label}
      hint={hint}
      error={errorMessage}
      counter={`${value.length}/${MAX_SKILL_COUNT}`}
    >
      {skills.length > 0 && (
        <View style={layout.wrap}>
          {skills.map((skill) => {
            const name = getSkillLabel(skill, i18n.language);
            return (
              <Chip
                key={skill}
                isSelected
                icon="close"
                label={name}
                aria-label={t('forms.remove', { name })}
                onPress={() =>
                  updateSkills(
                    skills.filter((other) => other !== skill),
                    text,
                  )
                }
              />
            );
          })}
        </View>
      )}
      <TextBox
        label={label}
        placeholder={t('forms.skillPlaceholder')}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => addSkill(text)}
        submitBehavior="submit"
        hasError={Boolean(error)}
        trailing={
          text !== '' && (
            <InputButton
              icon="add-circle"
              label={t('forms.addTyped')}
              onPress={() => addSkill(text)}
            />
          )
        }
      />
      <HorizontalScroller>
        {suggestSkills(text, skills, i18n.language).map((name) => (
          <Chip
            key={name}
            icon="add"
            label={name}
            aria-label={t('forms.add', { name })}
            onPress={() => addSkill(name)}
          />
        ))}
      </HorizontalScroller>
    </Field>
  );
}

import { LANGUAGES } from '@manita/rules/profile.js';
import { useTranslation } from 'react-i18next';
import SegmentedControl from './SegmentedControl.js';

export default function LanguageSwitch({ onChange }) {
  const { t, i18n } = useTranslation();
  return (
    <SegmentedControl
      values={LANGUAGES}
      value={i18n.language}
      getLabel={(language) => t('app.languageName', { lng: language })}
      onChange={onChange}
    />
  );
}

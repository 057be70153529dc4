import { useTranslation } from 'react-i18next';
import ChipGroup from '../common/ChipGroup.js';

export default function CommunitySwitcher({ communities, value, onChange }) {
  const { t } = useTranslation();
  const options = communities.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChipGroup
      isScrollable
      label={t('community.title')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

import { SEARCH_LIMITS } from '@manita/rules/text.js';
import { useTranslation } from 'react-i18next';
import InputButton from './InputButton.js';
import TextBox from './TextBox.js';

/** `search` comes from `useSearchText`. */
export default function SearchBox({ label, search }) {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={search.text}
      onChangeText={search.setText}
      maxLength={SEARCH_LIMITS.max}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        search.text !== '' && (
          <InputButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => search.setText('')}
          />
        )
      }
    />
  );
}

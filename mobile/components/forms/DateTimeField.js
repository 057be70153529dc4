import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { platform } from '../../services/platform.js';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import { formatDate } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import Field from './Field.js';
import InputButton from './InputButton.js';

const DEFAULT_HOUR = 10;

function getTomorrowMorning() {
  return dayjs().add(1, 'day').hour(DEFAULT_HOUR).startOf('hour');
}

/** Holds an ISO timestamp or null. The picker opens at the value, or else at `suggestedDate`. */
export default function DateTimeField({ form, name, label, suggestedDate, isClearable = false }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [pickerDate, setPickerDate] = useState(null);
  const text = value ? formatDate(value, 'dayAndTime') : t('forms.chooseDate');

  function openPicker() {
    Keyboard.dismiss();
    setPickerDate(new Date(value ?? suggestedDate ?? getTomorrowMorning()));
  }

  function handleConfirm(date) {
    onChange(date.toISOString());
    setPickerDate(null);
  }

  return (
    <Field label={label} error={error?.message}>
      <View style={layout.input}>
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={openPicker}
          style={[layout.fill, layout.row]}
        >
          <Icon name="calendar-outline" color={colors.muted} />
          <AppText color={value ? colors.text : colors.muted}>{text}</AppText>
        </Touchable>
        {isClearable && value && (
          <InputButton
            icon="close-circle"
            label={t('forms.clearDate')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickerDate && (
        <platform.DateTimePicker
          title={label}
          initialDate={pickerDate}
          onConfirm={handleConfirm}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </Field>
  );
}

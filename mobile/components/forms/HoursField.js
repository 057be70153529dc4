import { createHoursSchema, parseHours } from '@manita/rules/hours.js';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { translateIssue } from '../../utils/errorMessages.js';
import { formatDuration, joinDetails } from '../../utils/format.js';
import NumberField from './NumberField.js';

const hoursSchema = createHoursSchema({ min: 0 });

/** Takes 2.5, 2,5 or 2:30, and echoes what it understood. */
export default function HoursField({ presetHours, hint, ...fieldProps }) {
  const { t } = useTranslation();

  function describeValue(value) {
    if (value === null) return hint;
    const { error } = hoursSchema.safeParse(value);
    return error ? translateIssue(error.issues[0]) : joinDetails(formatDuration(value), hint);
  }

  return (
    <NumberField
      icon="time-outline"
      placeholder={t('forms.hoursPlaceholder')}
      presets={presetHours?.map((hours) => ({ value: hours, label: formatDuration(hours) }))}
      parse={parseHours}
      describeValue={describeValue}
      // The decimal keypad has no colon. Only iOS has a numeric one that does.
      inputMode={undefined}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'}
      {...fieldProps}
    />
  );
}

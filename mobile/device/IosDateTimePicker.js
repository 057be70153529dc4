import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/common/Button.js';
import Sheet from '../components/common/Sheet.js';

/** Mounted while open. Calls `onConfirm(date)` or `onCancel()`. */
export default function IosDateTimePicker({ title, initialDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(initialDate);

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="light"
        locale={i18n.language}
        minuteInterval={5}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

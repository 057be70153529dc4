import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';

/** Mounted while open. Android has no combined picker, so a time dialog follows a date dialog. */
export default function AndroidDateTimePicker({ initialDate, onConfirm, onCancel }) {
  const openDialogs = useEffectEvent(() => {
    function openDialog(mode, value, onPick) {
      DateTimePickerAndroid.open({
        mode,
        value,
        onValueChange: (_event, date) => onPick(date),
        onDismiss: onCancel,
        onError: onCancel,
      });
    }

    openDialog('date', initialDate, (day) => {
      openDialog('time', day, (time) => {
        onConfirm(
          dayjs(day).hour(time.getHours()).minute(time.getMinutes()).startOf('minute').toDate(),
        );
      });
    });
  });

  useEffect(() => openDialogs(), []);
  return null;
}

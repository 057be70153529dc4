import Button from '@manita/mobile/components/common/Button.js';
import Sheet from '@manita/mobile/components/common/Sheet.js';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_STYLE = { padding: 12, fontSize: 16 };

export default function BrowserDateTimePicker({ title, initialDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [text, setText] = useState(() => dayjs(initialDate).format('YYYY-MM-DDTHH:mm'));

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        disabled={text === ''}
        onPress={() => onConfirm(new Date(text))}
      />
    </Sheet>
  );
}

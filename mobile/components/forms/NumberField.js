import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDecimal } from '../../services/i18n.js';
import ChipGroup from '../common/ChipGroup.js';
import Field from './Field.js';
import TextBox from './TextBox.js';

function parseInteger(text) {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : null;
}

/**
 * Holds a number, null when empty, or the typed text when `parse` cannot read it, so that the schema
 * refuses it. `presets` is a list of `{ value, label }`.
 */
export default function NumberField({
  form,
  name,
  label,
  presets,
  parse = parseInteger,
  describeValue,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [typedText, setTypedText] = useState('');
  const toValue = (text) => (text.trim() === '' ? null : (parse(text) ?? text));

  // The typed text stands while it means the current value, so "1," is not rewritten as "1".
  const valueText = typeof value === 'number' ? formatDecimal(value) : (value ?? '');
  const text = toValue(typedText) === value ? typedText : valueText;

  function handleChangeText(newText) {
    setTypedText(newText);
    onChange(toValue(newText));
  }

  return (
    <Field label={label} error={error?.message} hint={describeValue?.(value)}>
      {presets && <ChipGroup options={presets} value={value} onChange={onChange} />}
      <TextBox
        ref={ref}
        label={label}
        value={text}
        onChangeText={handleChangeText}
        hasError={Boolean(error)}
        inputMode="numeric"
        selectTextOnFocus
        {...inputProps}
      />
    </Field>
  );
}

import { useController } from 'react-hook-form';
import ChipGroup from '../common/ChipGroup.js';
import Field from './Field.js';

export default function ChipField({ form, name, label, options }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} error={error?.message}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

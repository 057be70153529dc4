import { countCharacters } from '@manita/rules/text.js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Field from './Field.js';
import TextBox from './TextBox.js';

/** `limits` are those of the field's schema. They set the counter and whether it is multiline. */
export default function TextField({ form, name, label, limits, hint, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const text = value ?? '';

  return (
    <Field
      label={label}
      error={error?.message}
      hint={hint}
      counter={`${countCharacters(text)}/${limits.max}`}
    >
      <TextBox
        ref={ref}
        label={label}
        value={text}
        onChangeText={onChange}
        hasError={Boolean(error)}
        multiline={limits.isMultiline}
        // Otherwise iOS scrolls the field, not the form, to keep the caret above the keyboard.
        scrollEnabled={false}
        inputStyle={limits.isMultiline && styles.multiline}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});

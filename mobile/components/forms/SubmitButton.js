import Button from '../common/Button.js';
import ErrorNotice from '../common/ErrorNotice.js';

/** Saves a form from `useAppForm`, with any failure shown above it. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={form.error} />
      <Button mutation={form} {...buttonProps} />
    </>
  );
}

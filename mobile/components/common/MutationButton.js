import { useMutation } from '../../hooks/useMutation.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';

/** A button that writes at once, with any failure shown above it. */
export default function MutationButton({ mutate, onSuccess, ...buttonProps }) {
  const mutation = useMutation(mutate, { onSuccess });
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button mutation={mutation} {...buttonProps} />
    </>
  );
}

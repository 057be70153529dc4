import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pick, pickBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { saveDraft } from '../services/saveDraft.js';
import { deleteDraft, getDraft, updateDraft } from '../stores/draftStore.js';
import { translateFieldError, translateIssue } from '../utils/errorMessages.js';
import { useMutation } from './useMutation.js';

/**
 * A form that validates with a schema from rules/ and saves through `useMutation`, whose interface
 * it shares. Edits are kept on the device under `draftKey` until they are saved or discarded.
 *
 * - `save(values, id)` receives a client-made id that makes a retry safe.
 * - `savesEditsOnly` omits unedited fields, so that someone else's change to them is not reverted.
 * - `overrides` take precedence over the draft.
 * - `contextFields` are kept with a draft even when they are not edited.
 */
export function useAppForm(options) {
  const {
    schema,
    draftKey,
    save,
    onSuccess,
    savesEditsOnly,
    overrides,
    contextFields = [],
  } = options;
  const [defaultValues] = useState(options.defaultValues);
  const [restoredValues, setRestoredValues] = useState(() => getDraft(draftKey)?.values);
  const uploadRef = useRef(null);
  const {
    clearErrors,
    control,
    formState,
    getValues,
    handleSubmit,
    reset,
    setError,
    setValue,
    subscribe,
  } = useForm({
    defaultValues: { ...defaultValues, ...restoredValues, ...overrides },
    resolver: zodResolver(schema, { error: translateIssue }),
  });
  const selectEdits = (values) =>
    pickBy(values, (value, name) => !isEqual(value, defaultValues[name]));

  const storeDraft = useEffectEvent(({ values }) => {
    const edits = selectEdits(values);
    const hasEdits = Object.keys(edits).some((name) => !contextFields.includes(name));
    updateDraft(draftKey, {
      values: hasEdits ? { ...edits, ...pick(values, contextFields) } : undefined,
    });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => storeDraft(state) }),
    [subscribe],
  );

  function showFieldErrors({ fields = {} }) {
    for (const [name, fieldError] of Object.entries(fields)) {
      if (name in defaultValues) setError(name, { message: translateFieldError(fieldError) });
    }
  }

  const mutation = useMutation(
    (values) => saveDraft(draftKey, savesEditsOnly ? selectEdits(values) : values, save),
    { onSuccess, onError: showFieldErrors },
  );
  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  const isErrorOfOwnField = Object.keys(mutation.error?.fields ?? {}).some(
    (name) => name in defaultValues,
  );
  const requestError = isErrorOfOwnField ? null : mutation.error;

  return {
    ...mutation,
    error: hasFieldErrors ? { code: 'validation_failed' } : requestError,
    clearErrors,
    control,
    getValues,
    isDraftRestored: Boolean(restoredValues),

    async run() {
      await Promise.allSettled([uploadRef.current]);
      await handleSubmit(mutation.run)();
    },

    /** Makes saving wait for `upload`, so that a photo in transit is not left out. */
    trackUpload(upload) {
      uploadRef.current = upload;
      return upload;
    },

    setValues(values) {
      for (const [name, value] of Object.entries(values)) {
        setValue(name, value, { shouldValidate: hasFieldErrors });
      }
    },

    discardDraft() {
      reset({ ...defaultValues, ...overrides });
      deleteDraft(draftKey);
      setRestoredValues(undefined);
    },
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { toFieldError } from '@manita/rules/validation.js';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { deleteDraft, getDraft, updateDraft } from '../stores/draftStore.js';
import { translateFieldError } from '../utils/errorMessages.js';
import { useMutation } from './useMutation.js';

function translateIssue(issue) {
  return translateFieldError(toFieldError(issue));
}

/**
 * A form that validates with a schema from rules/ and saves through `useMutation`, whose interface
 * it shares. What is typed is kept on the device under `draftKey` until it is saved or discarded.
 *
 * `save(values, id)` receives a client-made id that is the same for each retry of the same values.
 * `overrides` take precedence over the draft.
 */
export function useAppForm({ schema, defaultValues, overrides, draftKey, save, onSuccess }) {
  const [restoredValues, setRestoredValues] = useState(() => getDraft(draftKey)?.values);
  const form = useForm({
    defaultValues: { ...defaultValues, ...restoredValues, ...overrides },
    resolver: zodResolver(schema, { error: translateIssue }),
  });
  const uploadRef = useRef(null);
  const { control, getValues, handleSubmit, reset, setError, setValue, subscribe } = form;

  // Only edited fields are stored, so that a draft never reverts someone else's change to the rest.
  const storeDraft = useEffectEvent(({ values }) => {
    const edits = Object.entries(values).filter(
      ([name, value]) => !isEqual(value, defaultValues[name]),
    );
    updateDraft(draftKey, { values: edits.length > 0 ? Object.fromEntries(edits) : undefined });
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => storeDraft(state) }),
    [subscribe],
  );

  function getAttemptId(values) {
    const lastAttempt = getDraft(draftKey)?.lastAttempt;
    const content = JSON.stringify(values);
    if (lastAttempt?.content === content) return lastAttempt.id;

    const id = randomUUID();
    updateDraft(draftKey, { lastAttempt: { id, content } });
    return id;
  }

  const mutation = useMutation((values) => save(values, getAttemptId(values)), {
    onSuccess(result) {
      deleteDraft(draftKey);
      onSuccess?.(result);
    },
    onError({ fields = {} }) {
      for (const [name, fieldError] of Object.entries(fields)) {
        setError(name, { message: translateFieldError(fieldError) });
      }
    },
  });

  /** Makes saving wait for an upload, so that a photo still in transit is not left out. */
  function waitFor(upload) {
    uploadRef.current = upload;
    return upload;
  }

  async function submit() {
    await Promise.allSettled([uploadRef.current]);
    await handleSubmit(mutation.run)();
  }

  function discardDraft() {
    reset({ ...defaultValues, ...overrides });
    deleteDraft(draftKey);
    setRestoredValues(undefined);
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  const requestError = mutation.error?.fields ? null : mutation.error;
  return {
    ...mutation,
    run: submit,
    waitFor,
    getValues,
    error: hasFieldErrors ? { code: 'validation_failed' } : requestError,
    control,
    setValues(values) {
      const options = { shouldValidate: hasFieldErrors };
      for (const [name, value] of Object.entries(values)) setValue(name, value, options);
    },
    isDraftRestored: Boolean(restoredValues),
    discardDraft,
  };
}

import { JOB_ACTION_SCHEMAS } from '@manita/rules/jobs.js';
import { sendJobAction } from '../api/postApi.js';
import { useAppForm } from './useAppForm.js';

/** A form that sends one job action. */
export function useJobForm(job, actionName, { defaultValues, onSuccess }) {
  return useAppForm({
    schema: JOB_ACTION_SCHEMAS[actionName],
    defaultValues,
    draftKey: `${actionName}.${job.id}`,
    save: (values) => sendJobAction(job.id, actionName, values),
    onSuccess,
  });
}

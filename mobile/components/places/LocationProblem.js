import { useTranslation } from 'react-i18next';
import { platform } from '../../services/platform.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';

const PROBLEM_STATUSES = ['denied', 'blocked', 'failed'];

/** Explains a `status` of `useDeviceLocation` that yielded no position. */
export default function LocationProblem({ status }) {
  const { t } = useTranslation();
  if (!PROBLEM_STATUSES.includes(status)) return null;
  return (
    <Notice
      tone="gold"
      text={t(status === 'failed' ? 'places.locationFailed' : 'places.locationDenied')}
    >
      {status === 'blocked' && (
        <Button label={t('places.openSettings')} variant="text" onPress={platform.openSettings} />
      )}
    </Notice>
  );
}

import { useTranslation } from 'react-i18next';
import { downloadBytes } from '../../api/apiClient.js';
import { useBusyAction } from '../../hooks/useBusyAction.js';
import { platform } from '../../services/platform.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import Button from './Button.js';
import ErrorNotice from './ErrorNotice.js';

export default function CsvExportButton({ url, fileName }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const csvExport = useBusyAction(async () =>
    platform.shareCsv({ fileName, bytes: await downloadBytes(url) }),
  );

  return (
    <>
      <Button
        label={t('common.exportCsv')}
        icon="download-outline"
        variant="text"
        disabled={isOffline}
        isBusy={csvExport.isBusy}
        onPress={csvExport.run}
      />
      {csvExport.hasFailed && <ErrorNotice message={t('common.exportFailed')} />}
    </>
  );
}

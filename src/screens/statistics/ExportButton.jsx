import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton.jsx';
import { createStatisticsCsv } from '../../helpers/statisticsCsv.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';

export default function ExportButton({ report }) {
  const { t } = useTranslation();
  const { unit } = useFormatters();
  const { shareFile } = useServices();
  const { showError } = useToast();
  const shareMutation = useMutation({
    mutationFn: (file) => shareFile(file),
    onError: (error) => showError(error),
  });
  const { target, name, installation, period, startDate, query } = report;
  const canExport = Boolean(name && query.data) && query.data.totalKWh !== null;

  function handleExport() {
    const hasParent = installation && target.targetType !== 'installation';
    const path = hasParent ? [installation.name, name] : [name];
    // A spreadsheet parses numbers by the phone's region, not by this app's language.
    const { decimalSeparator } = getLocales()[0];
    shareMutation.mutate({
      fileName: `${t('common.appName')} ${name} ${t(`statistics.periods.${period}`)} ${startDate}.csv`,
      mimeType: 'text/csv',
      content: createStatisticsCsv(query.data, { path, unit, decimalSeparator, t }),
    });
  }

  return (
    <IconButton
      icon="export-variant"
      label={t('statistics.export')}
      disabled={!canExport || shareMutation.isPending}
      onPress={handleExport}
    />
  );
}

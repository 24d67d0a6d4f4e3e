import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import FormError from '../../components/fields/FormError.jsx';
import IconButton from '../../components/IconButton.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import SectionLabel from '../../components/lists/SectionLabel.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import { isInvoiceTooLarge, MAX_INVOICE_MEGABYTES, scaleFileSize } from '../../helpers/warranty.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePickInvoice } from '../../hooks/useWarranties.js';
import { spacing } from '../../theme.js';

const SIZE_LIMIT = { maxMegabytes: MAX_INVOICE_MEGABYTES };

/** `uploadProgress` is from 0 to 1 during an upload, and null otherwise. */
export default function InvoiceField({ control, uploadProgress }) {
  const { t } = useTranslation();
  const { mutate: pickInvoice, isPending: isPicking } = usePickInvoice();
  const getSizeError = (file) =>
    isInvoiceTooLarge(file?.sizeBytes) ? t('warranties.invoice.tooLarge', SIZE_LIMIT) : undefined;
  const {
    field: { value: invoice, onChange },
    fieldState: { error },
  } = useController({ control, name: 'invoice', rules: { validate: getSizeError } });

  return (
    <>
      <SectionLabel>{t('warranties.invoice.label')}</SectionLabel>
      <Card style={styles.card}>
        {invoice ? (
          <AttachedInvoice
            invoice={invoice}
            uploadProgress={uploadProgress}
            onRemove={() => onChange(null)}
          />
        ) : (
          <ListRow
            icon="paperclip"
            title={t('warranties.invoice.attach')}
            subtitle={t('warranties.invoice.formats', SIZE_LIMIT)}
            disabled={isPicking}
            onPress={() => pickInvoice(undefined, { onSuccess: (file) => onChange(file) })}
          />
        )}
      </Card>
      <FormError message={getSizeError(invoice) ?? error?.message} />
    </>
  );
}

function AttachedInvoice({ invoice: { name, sizeBytes }, uploadProgress, onRemove }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();

  function formatSize() {
    const { amount, unit } = scaleFileSize(sizeBytes);
    return t(`warranties.invoice.sizes.${unit}`, { amount: formatNumber(amount) });
  }

  if (uploadProgress !== null) {
    const progressText = t('warranties.invoice.uploading', {
      percent: formatPercent(100 * uploadProgress),
    });
    return (
      <>
        <ListRow icon="file-document-outline" title={name} subtitle={progressText} />
        <ProgressBar label={progressText} progress={uploadProgress} style={styles.progress} />
      </>
    );
  }

  return (
    <ListRow
      icon="file-document-outline"
      title={name}
      subtitle={formatSize()}
      trailing={
        <IconButton
          variant="plain"
          icon="close"
          label={t('warranties.invoice.remove')}
          onPress={onRemove}
        />
      }
      style={styles.removableRow}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  progress: { marginHorizontal: spacing.card, marginBottom: spacing.card },
  removableRow: { paddingRight: spacing.tiny },
});

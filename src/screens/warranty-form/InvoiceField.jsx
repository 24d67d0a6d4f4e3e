import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import MenuDialog from '../../components/dialogs/MenuDialog.jsx';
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
const SOURCE_ICONS = { camera: 'camera-outline', photos: 'image-outline', files: 'folder-outline' };

/** `uploadProgress` is from 0 to 1 during an upload, and null otherwise. */
export default function InvoiceField({ control, uploadProgress }) {
  const { t } = useTranslation();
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
          <InvoicePicker onPick={onChange} />
        )}
      </Card>
      <FormError message={getSizeError(invoice) ?? error?.message} />
    </>
  );
}

function InvoicePicker({ onPick }) {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { mutate: pickInvoice, isPending: isPicking } = usePickInvoice();

  return (
    <>
      <ListRow
        icon="paperclip"
        title={t('warranties.invoice.attach')}
        subtitle={t('warranties.invoice.formats', SIZE_LIMIT)}
        disabled={isPicking}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuDialog
        visible={isMenuVisible}
        title={t('warranties.invoice.attach')}
        items={Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
          icon,
          label: t(`warranties.invoice.sources.${source}`),
          disabled: isPicking,
          onPress: () => pickInvoice(source, { onSuccess: (file) => onPick(file) }),
        }))}
        onDismiss={() => setIsMenuVisible(false)}
      />
    </>
  );
}

function AttachedInvoice({ invoice: { name, sizeBytes }, uploadProgress, onRemove }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const icon = name ? 'file-document-outline' : SOURCE_ICONS.photos;
  const title = name ?? t('warranties.invoice.photo');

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
        <ListRow icon={icon} title={title} subtitle={progressText} />
        <ProgressBar label={progressText} progress={uploadProgress} style={styles.progress} />
      </>
    );
  }

  return (
    <ListRow
      icon={icon}
      title={title}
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

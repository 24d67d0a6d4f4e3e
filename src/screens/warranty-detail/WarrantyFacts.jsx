import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Icon from '../../components/Icon.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { parsePickerValue } from '../../helpers/pickerValue.js';
import { INVOICE_EXTENSIONS } from '../../helpers/warranty.js';
import { useDevice } from '../../hooks/useDevices.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useShareInvoice } from '../../hooks/useWarranties.js';
import { colors } from '../../theme.js';

export default function WarrantyFacts({ warranty, onDevicePress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const device = useDevice(warranty.deviceId).data;
  const purchaseDate = parsePickerValue(warranty.purchaseDate, 'date');

  return (
    <RowGroup>
      {device && (
        <ListRow
          icon="radiator"
          title={device.name}
          subtitle={t(`models.${device.model}`)}
          onPress={() => onDevicePress(device.id)}
        />
      )}
      <ListRow icon="barcode" title={warranty.serial} subtitle={t('warranties.serial')} />
      <ListRow
        icon="calendar-blank-outline"
        title={formatDate(purchaseDate)}
        subtitle={t('warranties.purchaseDate')}
      />
      <ListRow
        icon="storefront-outline"
        title={warranty.seller}
        subtitle={t('warranties.seller')}
      />
      {warranty.invoiceUri !== null && <InvoiceRow warranty={warranty} />}
    </RowGroup>
  );
}

function InvoiceRow({ warranty }) {
  const { t } = useTranslation();
  const { mutate: shareInvoice, isPending } = useShareInvoice(warranty);
  const fileType = INVOICE_EXTENSIONS[warranty.invoiceContentType].toUpperCase();

  return (
    <ListRow
      icon="file-document-outline"
      title={t('warranties.detail.invoice')}
      subtitle={t('warranties.detail.shareInvoice', { fileType })}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="export-variant" color={colors.textSecondary} />
        )
      }
      disabled={isPending}
      onPress={() => shareInvoice()}
    />
  );
}

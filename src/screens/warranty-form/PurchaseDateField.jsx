import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DateTimeField from '../../components/fields/DateTimeField.jsx';
import { serializePickerValue } from '../../helpers/pickerValue.js';
import { MIN_PURCHASE_DATE } from '../../helpers/warranty.js';
import { useNow } from '../../hooks/useNow.js';

export default function PurchaseDateField({ control }) {
  const { t } = useTranslation();
  const today = serializePickerValue(useNow(), 'date');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'purchaseDate',
    rules: { required: t('warranties.form.purchaseDateRequired') },
  });

  return (
    <DateTimeField
      mode="date"
      label={t('warranties.purchaseDate')}
      value={value}
      minimum={MIN_PURCHASE_DATE}
      maximum={today}
      error={error?.message}
      onChange={onChange}
    />
  );
}

import upperFirst from 'lodash/upperFirst.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import OptionDialog from '../../components/dialogs/OptionDialog.jsx';
import FieldRow from '../../components/fields/FieldRow.jsx';
import FormTextField from '../../components/fields/FormTextField.jsx';
import SelectField from '../../components/fields/SelectField.jsx';
import SectionLabel from '../../components/lists/SectionLabel.jsx';
import { MAX_PRICE_PER_KWH, parsePrice } from '../../helpers/price.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, spacing } from '../../theme.js';

const EXAMPLE_PRICE = 0.25;
const COMMON_CURRENCIES = 'EUR GBP CHF USD AUD CAD CZK DKK HUF MXN NOK NZD PLN RON SEK'.split(' ');

export default function PriceFields({ control, autoFocus }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function validatePrice(text) {
    const price = parsePrice(text);
    if (Number.isNaN(price)) {
      return t('installationForm.priceInvalid', { example: formatNumber(EXAMPLE_PRICE) });
    }
    if (price > MAX_PRICE_PER_KWH) {
      return t('installationForm.priceTooHigh', { max: formatNumber(MAX_PRICE_PER_KWH) });
    }
    return true;
  }

  return (
    <>
      <SectionLabel>{t('installationForm.priceSection')}</SectionLabel>
      <FieldRow weights={[3, 2]}>
        <FormTextField
          control={control}
          name="price"
          rules={{ validate: validatePrice }}
          label={t('installationForm.price')}
          autoFocus={autoFocus}
          inputMode="decimal"
          returnKeyType="done"
        />
        <CurrencyField control={control} />
      </FieldRow>
      <AppText variant="caption" color={colors.textSecondary} style={styles.hint}>
        {t('installationForm.priceHint')}
      </AppText>
    </>
  );
}

function CurrencyField({ control }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { field, formState } = useController({ control, name: 'currency' });
  const [isOpen, setIsOpen] = useState(false);
  const currencies = new Set([formState.defaultValues.currency, ...COMMON_CURRENCIES]);

  // Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount: "1 euro".
  function createOption(currency) {
    const amount = formatNumber(1, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
    });
    return {
      value: currency,
      label: upperFirst(amount.replace('1', '').trim()),
      description: currency,
    };
  }

  return (
    <>
      <SelectField
        label={t('installationForm.currency')}
        value={field.value}
        onPress={() => setIsOpen(true)}
      />
      <OptionDialog
        visible={isOpen}
        title={t('installationForm.currency')}
        options={[...currencies].map(createOption)}
        value={field.value}
        onSelect={field.onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.small },
});

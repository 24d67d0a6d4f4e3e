import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import FormError from '../../components/fields/FormError.jsx';
import FormTextField from '../../components/fields/FormTextField.jsx';
import Screen from '../../components/Screen.jsx';
import { MAX_SELLER_LENGTH } from '../../helpers/warranty.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';
import { useRegisterWarranty } from '../../hooks/useWarranties.js';
import InvoiceField from './InvoiceField.jsx';
import PurchaseDateField from './PurchaseDateField.jsx';
import SerialField from './SerialField.jsx';

const FIELDS_BY_ERROR_CODE = {
  serial_invalid: 'serial',
  warranty_exists: 'serial',
  purchase_date_in_future: 'purchaseDate',
  invoice_type_unsupported: 'invoice',
  payload_too_large: 'invoice',
};

export default function WarrantyForm({ defaultValues, rejectedWarranty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useRegisterWarranty();
  const { control, submitForm, errorMessage } = useMutationForm(mutation, {
    defaultValues,
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
  });
  const { isDirty } = useFormState({ control });
  const warrantyId = mutation.data?.id;

  // Navigating from an effect lets UnsavedChangesGuard render as disabled first.
  useEffect(() => {
    if (warrantyId) {
      navigation.replace('WarrantyDetail', { warrantyId });
    }
  }, [navigation, warrantyId]);

  return (
    <Screen
      title={t('warranties.register')}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={t('warranties.register')}
            loading={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
      onClose={navigation.goBack}
    >
      <ConnectionBanner hint={t('warranties.offlineHint')} />
      {rejectedWarranty && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          title={rejectedWarranty.rejectionReason}
          message={rejectedWarranty.invoiceUri && t('warranties.form.reattachInvoice')}
        />
      )}
      <SerialField control={control} />
      <PurchaseDateField control={control} />
      <FormTextField
        control={control}
        name="seller"
        rules={{
          validate: (seller) => seller.trim() !== '' || t('warranties.form.sellerRequired'),
        }}
        label={t('warranties.seller')}
        maxLength={MAX_SELLER_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <InvoiceField
        control={control}
        uploadProgress={mutation.isPending ? mutation.uploadProgress : null}
      />
      <UnsavedChangesGuard hasChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}

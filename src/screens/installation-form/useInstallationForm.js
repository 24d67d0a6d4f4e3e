import { useMutation } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { parsePrice } from '../../helpers/price.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useCreateInstallation, useUpdateInstallation } from '../../hooks/useInstallations.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';

const PRICE_FORMAT = {
  minimumFractionDigits: 2,
  maximumFractionDigits: 6,
  useGrouping: false,
};

function getInitialValues(installation, formatNumber) {
  const pricePerKWh = installation?.pricePerKWh ?? null;
  return {
    name: installation?.name ?? '',
    type: installation?.type ?? 'home',
    timeZone: installation?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC',
    price: pricePerKWh === null ? '' : formatNumber(pricePerKWh, PRICE_FORMAT),
    currency: installation?.currency ?? getLocales()[0].currencyCode ?? 'EUR',
  };
}

function buildFields({ name, price, ...values }) {
  return { ...values, name: name.trim(), pricePerKWh: parsePrice(price) };
}

/** Untouched fields are left out, since another phone can have changed them meanwhile. */
function buildChanges(values, initialValues) {
  const initialFields = buildFields(initialValues);
  const changes = pickBy(buildFields(values), (value, key) => value !== initialFields[key]);
  // The initial currency can be the phone's, which the server does not have yet.
  return 'pricePerKWh' in changes ? { ...changes, currency: values.currency } : changes;
}

/**
 * Holds the form state, and saves it as a new installation or as a change to `installation`.
 * @param {import('../../api/schema').Installation | null} installation
 */
export function useInstallationForm(installation) {
  const { formatNumber } = useFormatters();
  const [initialValues] = useState(() => getInitialValues(installation, formatNumber));
  const { mutateAsync: createInstallation } = useCreateInstallation();
  const { mutateAsync: updateInstallation } = useUpdateInstallation(installation?.id);
  const saveMutation = useMutation({
    mutationFn: (values) =>
      installation
        ? updateInstallation(buildChanges(values, initialValues))
        : createInstallation(buildFields(values)),
  });

  const { control, submitForm, errorMessage } = useMutationForm(saveMutation, {
    defaultValues: initialValues,
    fieldsByErrorCode: { unknown_time_zone: 'timeZone' },
  });
  const { isDirty } = useFormState({ control });

  return { control, isDirty, submitForm, errorMessage, saveMutation };
}

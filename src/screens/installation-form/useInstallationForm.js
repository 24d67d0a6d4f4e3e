import { useMutation } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { useFormState } from 'react-hook-form';

import { MAX_PRICE_DECIMALS, parsePrice } from '../../helpers/price.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useCreateInstallation, useUpdateInstallation } from '../../hooks/useInstallations.js';
import { useMutationForm } from '../../hooks/useMutationForm.js';

const PRICE_FORMAT = {
  minimumFractionDigits: 2,
  maximumFractionDigits: MAX_PRICE_DECIMALS,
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

/**
 * Holds the form state, and saves it as a new installation or as a change to `installation`.
 * @param {import('../../api/schema').Installation | null} installation
 */
export function useInstallationForm(installation) {
  const { formatNumber } = useFormatters();
  const createMutation = useCreateInstallation();
  const updateMutation = useUpdateInstallation(installation?.id);
  const { mutateAsync: saveInstallation } = installation ? updateMutation : createMutation;
  const saveMutation = useMutation({
    mutationFn: ({ name, price, ...fields }) =>
      saveInstallation({ ...fields, name: name.trim(), pricePerKWh: parsePrice(price) }),
  });

  const { control, submitForm, errorMessage } = useMutationForm(saveMutation, {
    defaultValues: getInitialValues(installation, formatNumber),
    fieldsByErrorCode: { unknown_time_zone: 'timeZone' },
  });
  const { isDirty } = useFormState({ control });

  return { control, isDirty, submitForm, errorMessage, saveMutation };
}

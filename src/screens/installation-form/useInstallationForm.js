import { getCalendars, getLocales } from 'expo-localization';
import { useForm, useFormState } from 'react-hook-form';

import { MAX_PRICE_DECIMALS, parsePrice } from '../../helpers/price.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useCreateInstallation, useUpdateInstallation } from '../../hooks/useInstallations.js';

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
  const saveMutation = installation ? updateMutation : createMutation;

  const { control, handleSubmit } = useForm({
    defaultValues: getInitialValues(installation, formatNumber),
  });
  const { isDirty } = useFormState({ control });

  const submitForm = handleSubmit(({ name, type, timeZone, price, currency }) =>
    saveMutation.mutate({
      name: name.trim(),
      type,
      timeZone,
      pricePerKWh: parsePrice(price),
      currency,
    }),
  );

  return { control, isDirty, submitForm, saveMutation };
}

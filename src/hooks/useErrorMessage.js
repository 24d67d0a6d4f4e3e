import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters.js';

/**
 * Returns a function that translates an error by its `code`. An unknown code gives the server's
 * `message`, and an error without a code gives a general text.
 */
export function useErrorMessage() {
  const { t, i18n } = useTranslation();
  const { formatSetpoint } = useFormatters();

  return function getErrorMessage({ code, params, message }) {
    if (code === 'setpoint_out_of_range') {
      const limits = { min: formatSetpoint(params.minC), max: formatSetpoint(params.maxC) };
      return t('errors.setpoint_out_of_range', limits);
    }
    if (i18n.exists(`errors.${code}`)) {
      return t(`errors.${code}`, { replace: params });
    }
    const isServerError = params !== undefined;
    return isServerError ? message : t('errors.internal_error');
  };
}

import { useTranslation } from 'react-i18next';

import { stepSetpoint } from '../../helpers/temperature.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import StepButtons from './StepButtons.jsx';

/** Steps `setpointC` by 0.5 °C or 1 °F within `range`. Other props go to StepButtons. */
export default function SetpointStepper({ setpointC, range, ...stepButtonsProps }) {
  const { t } = useTranslation();
  const { formatSetpoint, unit } = useFormatters();

  return (
    <StepButtons
      value={setpointC}
      getSteppedValue={(stepCount) => stepSetpoint(setpointC, stepCount, { unit, range })}
      formatValue={formatSetpoint}
      decreaseLabel={t('thermostat.decrease')}
      increaseLabel={t('thermostat.increase')}
      {...stepButtonsProps}
    />
  );
}

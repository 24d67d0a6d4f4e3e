/**
 * Describes a command in the user's words, such as "Temperature 21.0°" or "Lock: on".
 * @param {object} payload The command's `set`.
 * @param {import('i18next').TFunction} t
 * @param {ReturnType<import('../../helpers/formatters.js').createFormatters>} formatters
 */
export function describeCommand(
  payload,
  t,
  { formatSetpoint, formatPercent, formatDegreeDifference },
) {
  const describersByField = {
    setpointC: (setpointC) => t('changes.setpoint', { temperature: formatSetpoint(setpointC) }),
    mode: (mode) => t('changes.mode', { mode: t(`modes.${mode}`) }),
    brightnessPct: (percent) => t('changes.brightness', { percent: formatPercent(percent) }),
    screenColor: () => t('changes.screenColor'),
    followZone: () => t('deviceDetail.followZone'),
    temperatureOffsetC: (offsetC) =>
      t('changes.offset', { difference: formatDegreeDifference(offsetC) }),
    boost: (boost) =>
      boost
        ? t('boost.running', { temperature: formatSetpoint(boost.setpointC) })
        : t('boost.cancel'),
    holiday: (holiday) => (holiday ? t('changes.planHoliday') : t('changes.endHoliday')),
  };

  function describeField([field, value]) {
    if (field in describersByField) {
      return describersByField[field](value);
    }
    const name = t(`advanced.${field}.title`);
    return value ? t('changes.switchOn', { name }) : t('changes.switchOff', { name });
  }

  return Object.entries(payload).map(describeField).join(', ');
}

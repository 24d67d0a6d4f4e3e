import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { parsePickerValue, serializePickerValue } from '../../helpers/pickerValue.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import ConfirmDialog from '../dialogs/ConfirmDialog.jsx';
import SelectField from './SelectField.jsx';

function clampValue(value, minimum, maximum) {
  if (minimum && value < minimum) {
    return minimum;
  }
  if (maximum && value > maximum) {
    return maximum;
  }
  return value;
}

/**
 * A field that opens the platform's picker. `value`, `minimum` and `maximum` carry no time zone:
 * `YYYY-MM-DD` when `mode` is "date", `HH:mm` when it is "time". Android's clock ignores the limits.
 */
export default function DateTimeField({
  label,
  mode,
  value,
  minimum,
  maximum,
  minuteInterval,
  dateFormat,
  error,
  onChange,
}) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const [draftValue, setDraftValue] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = {
    label,
    mode,
    minimum,
    maximum,
    minuteInterval,
    value: draftValue,
    locale: i18n.language,
  };

  function formatValue() {
    const date = parsePickerValue(value, mode);
    return mode === 'time' ? formatTime(date) : formatDate(date, dateFormat);
  }

  function handleOpen() {
    Keyboard.dismiss();
    setDraftValue(clampValue(value || serializePickerValue(new Date(), mode), minimum, maximum));
    setIsOpen(true);
  }

  function handleDismiss() {
    setIsOpen(false);
  }

  function handleConfirm(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <SelectField
        error={error}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
        label={label}
        onPress={handleOpen}
        value={value ? formatValue() : ''}
      />
      {Platform.OS === 'android' ? (
        isOpen && (
          <DateTimePicker {...pickerProps} onChange={handleConfirm} onDismiss={handleDismiss} />
        )
      ) : (
        <ConfirmDialog
          confirmLabel={t('common.done')}
          onConfirm={() => handleConfirm(draftValue)}
          onDismiss={handleDismiss}
          title={label}
          visible={isOpen}
        >
          {draftValue && <DateTimePicker {...pickerProps} onChange={setDraftValue} />}
        </ConfirmDialog>
      )}
    </>
  );
}

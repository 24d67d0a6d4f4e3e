import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_NAME_LENGTH } from '../../helpers/text.js';
import {
  buildZoneNames,
  findRangeError,
  MAX_ZONE_RANGE_SIZE,
  parseRoomNumber,
} from '../../helpers/zoneNames.js';
import { useToast } from '../../hooks/useToast.js';
import { useCreateZoneRange } from '../../hooks/useZones.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import ConfirmDialog from '../dialogs/ConfirmDialog.jsx';
import FieldRow from '../fields/FieldRow.jsx';
import FormTextField from '../fields/FormTextField.jsx';
import ParentZoneField from './ParentZoneField.jsx';
import { useZoneForm } from './useZoneForm.js';

/** Adds numbered zones, such as "Room 101" to "Room 130", in one step. */
export default function ZoneRangeDialog({ installationId, parentZoneId = null, onDismiss }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { control, dialogProps } = useZoneForm(useCreateZoneRange(installationId), {
    defaultValues: {
      prefix: t('zoneRange.defaultPrefix'),
      firstNumber: '',
      lastNumber: '',
      parentZoneId,
    },
    onSaved: (zones) => showSuccess(t('zoneForm.added', { count: zones.length })),
    onDismiss,
  });

  return (
    <ConfirmDialog title={t('zoneRange.title')} confirmLabel={t('zoneRange.add')} {...dialogProps}>
      <RangeFields control={control} />
      <ParentZoneField control={control} installationId={installationId} />
      <RangePreview control={control} />
    </ConfirmDialog>
  );
}

function RangeFields({ control }) {
  const { t } = useTranslation();

  const validatePrefix = (_prefix, values) =>
    buildZoneNames(values).every((name) => name.length <= MAX_NAME_LENGTH) ||
    t('zoneForm.nameTooLong', { max: MAX_NAME_LENGTH });

  const validateNumber = (text) =>
    parseRoomNumber(text) !== null || t('zoneRange.errors.notNumber');

  function validateLastNumber(text, values) {
    const rangeError = findRangeError(values);
    if (rangeError === null || rangeError === 'notNumber') {
      return validateNumber(text);
    }
    return t(`zoneRange.errors.${rangeError}`, { max: MAX_ZONE_RANGE_SIZE });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="prefix"
        rules={{ validate: validatePrefix }}
        label={t('common.name')}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="firstNumber"
          rules={{ validate: validateNumber, deps: 'lastNumber' }}
          label={t('zoneRange.firstNumber')}
          inputMode="numeric"
          autoFocus
        />
        <FormTextField
          control={control}
          name="lastNumber"
          rules={{ validate: validateLastNumber }}
          label={t('zoneRange.lastNumber')}
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
}

function RangePreview({ control }) {
  const { t } = useTranslation();
  const names = buildZoneNames(useWatch({ control }));

  return (
    <AppText
      variant="caption"
      color={colors.textSecondary}
      aria-live="polite"
      style={styles.preview}
    >
      {names.length > 0
        ? t('zoneRange.preview', { count: names.length, first: names[0], last: names.at(-1) })
        : t('zoneRange.example')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.tiny },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import StepButtons from '../../components/controls/StepButtons.jsx';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import StatRow from '../../components/StatRow.jsx';
import { stepSetpoint } from '../../helpers/temperature.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { spacing } from '../../theme.js';

const OFFSET_RANGE = { minC: -5, maxC: 5 };
const SIGN_SYMBOLS = { [-1]: '−', 0: '', 1: '+' };

function useOffsetFormatter() {
  const { formatDegreeDifference } = useFormatters();
  return (offsetC) => SIGN_SYMBOLS[Math.sign(offsetC)] + formatDegreeDifference(Math.abs(offsetC));
}

export default function CorrectionRow({ device, onChange }) {
  const { t } = useTranslation();
  const formatOffset = useOffsetFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function handleSave(offsetC) {
    onChange(offsetC);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="thermometer-lines"
        title={t('advanced.correction.title')}
        subtitle={t('advanced.correction.hint')}
        value={formatOffset(device.temperatureOffsetC)}
        disabled={!device.online}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CorrectionDialog device={device} onSave={handleSave} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

function CorrectionDialog({ device, onSave, onDismiss }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const [offsetC, setOffsetC] = useState(device.temperatureOffsetC);
  const formatOffset = useOffsetFormatter();
  // currentTempC already includes the stored offset.
  const sensorTempC = device.currentTempC - device.temperatureOffsetC;

  return (
    <ConfirmDialog
      visible
      title={t('advanced.correction.title')}
      message={t('advanced.correction.message')}
      confirmLabel={t('common.save')}
      onConfirm={() => onSave(offsetC)}
      onDismiss={onDismiss}
    >
      <Card style={styles.card}>
        <StepButtons
          value={offsetC}
          getSteppedValue={(stepCount) => stepSetpoint(offsetC, stepCount, { range: OFFSET_RANGE })}
          formatValue={formatOffset}
          decreaseLabel={t('advanced.correction.decrease')}
          increaseLabel={t('advanced.correction.increase')}
          onChange={setOffsetC}
          style={styles.stepper}
        >
          <AppText variant="figure">{formatOffset(offsetC)}</AppText>
        </StepButtons>
      </Card>
      {device.currentTempC !== null && (
        <StatRow
          items={[
            { label: t('advanced.correction.measured'), value: formatDegrees(sensorTempC) },
            {
              label: t('advanced.correction.corrected'),
              value: formatDegrees(sensorTempC + offsetC),
            },
          ]}
        />
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap },
  stepper: { justifyContent: 'space-between' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import Card from '../../components/Card.jsx';
import SwitchRow from '../../components/lists/SwitchRow.jsx';
import ScreenPreview from '../../components/screen-preview/ScreenPreview.jsx';
import {
  getCustomScreenColor,
  getHue,
  getScreenColorName,
  SCREEN_COLORS,
} from '../../helpers/screenColor.js';
import { useControl } from '../../hooks/useControl.js';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { usePendingSettings } from '../../hooks/usePendingSettings.js';
import { useZone } from '../../hooks/useZones.js';
import { colors, spacing } from '../../theme.js';
import ColorSwatches from './ColorSwatches.jsx';
import HueSlider from './HueSlider.jsx';

/** Previews a candidate colour on a drawing of the device. Only Apply sends a command. */
export default function ScreenColorCard({ device }) {
  const { t } = useTranslation();
  const { target, schedule, status, sendCommand } = useDeviceControl(device);
  const zoneTarget = { targetType: 'zone', targetId: device.zoneId };
  const zoneControl = useControl(zoneTarget);
  const pendingSettings = usePendingSettings([target, zoneTarget]);
  const { data: zone } = useZone(device.zoneId);
  const [candidateColor, setCandidateColor] = useState(null);

  const color = candidateColor ?? pendingSettings.screenColor ?? device.screenColor;
  const colorName = getScreenColorName(color);

  function handleSwatchSelect(name) {
    setCandidateColor(SCREEN_COLORS[name] ?? getCustomScreenColor(getHue(color)));
  }

  function handleApply({ isForZone }) {
    const send = isForZone ? zoneControl.sendCommand : sendCommand;
    send({ screenColor: candidateColor });
    setCandidateColor(null);
  }

  return (
    <Card style={styles.card}>
      <ScreenPreview
        device={device}
        color={color}
        targetC={status.targetC}
        timeZone={schedule?.timeZone}
      />
      <View style={styles.controls}>
        <View style={styles.titleRow}>
          <AppText variant="row">{t('screenColor.title')}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(`screenColor.names.${colorName}`)}
          </AppText>
        </View>
        <ColorSwatches
          selectedName={colorName}
          selectedColor={color}
          disabled={!device.online}
          onSelect={handleSwatchSelect}
        />
        {colorName === 'custom' && (
          <HueSlider
            hue={getHue(color)}
            disabled={!device.online}
            onChange={(hue) => setCandidateColor(getCustomScreenColor(hue))}
          />
        )}
        {candidateColor && (
          <ApplyActions
            zoneName={zone?.name}
            disabled={!device.online}
            onApply={handleApply}
            onCancel={() => setCandidateColor(null)}
          />
        )}
      </View>
    </Card>
  );
}

function ApplyActions({ zoneName, disabled, onApply, onCancel }) {
  const { t } = useTranslation();
  const [isForZone, setIsForZone] = useState(false);

  return (
    <View>
      {zoneName && (
        <SwitchRow
          title={t('screenColor.wholeZone')}
          subtitle={zoneName}
          value={isForZone}
          onValueChange={setIsForZone}
          style={styles.zoneSwitch}
        />
      )}
      <ButtonRow style={styles.buttons}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('screenColor.apply')}
          disabled={disabled}
          onPress={() => onApply({ isForZone })}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  controls: { gap: spacing.small, padding: spacing.card, paddingTop: 0 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  zoneSwitch: { paddingHorizontal: 0 },
  buttons: { marginTop: spacing.tiny },
});

import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { getScreenColorName } from '../../helpers/screenColor.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { applyOpacity, colors, opacities } from '../../theme.js';
import ControlPanel, { SCREEN_SIZE } from './ControlPanel.jsx';
import RadiatorBody from './RadiatorBody.jsx';
import ScreenFace from './ScreenFace.jsx';
import ThermostatBody from './ThermostatBody.jsx';
import TowelRailBody from './TowelRailBody.jsx';

const DRAWING_WIDTH = 358;
const DRAWING_HEIGHT = 192;
// The glow extends beyond both sides of the drawing, where a wide card shows it.
const GLOW_MARGIN = 80;
const GLOW_RADIUS = 180;
const CANVAS_WIDTH = DRAWING_WIDTH + 2 * GLOW_MARGIN;
const MAX_GLOW_OPACITY = 0.75;

const MODELS = {
  radiator: { Body: RadiatorBody, screenPosition: { left: 195, top: 41 } },
  towel_rail: { Body: TowelRailBody, screenPosition: { left: 196, top: 42 } },
  thermostat_ct: { Body: ThermostatBody, screenPosition: { left: 122, top: 39 } },
};

/** Draws the model of `device` with its screen lit in `color`, showing `targetC`. */
export default function ScreenPreview({ device, color, targetC, timeZone }) {
  const { t } = useTranslation();
  const { formatSetpoint, formatTime } = useFormatters();
  const now = useNow();
  const glowId = useId();
  const { Body, screenPosition } = MODELS[device.model];
  const label = t('screenColor.preview', {
    model: t(`models.${device.model}`),
    color: t(`screenColor.names.${getScreenColorName(color)}`),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.preview}>
      <View
        needsOffscreenAlphaCompositing
        style={[styles.drawing, !device.online && styles.offline]}
      >
        <Svg
          width={CANVAS_WIDTH}
          height={DRAWING_HEIGHT}
          viewBox={`${-GLOW_MARGIN} 0 ${CANVAS_WIDTH} ${DRAWING_HEIGHT}`}
          style={styles.canvas}
        >
          <Defs>
            <RadialGradient id={glowId}>
              <Stop
                offset={0}
                stopColor={color}
                stopOpacity={(MAX_GLOW_OPACITY * device.brightnessPct) / 100}
              />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle
            cx={screenPosition.left + SCREEN_SIZE.width / 2}
            cy={screenPosition.top + SCREEN_SIZE.height / 2}
            r={GLOW_RADIUS}
            fill={`url(#${glowId})`}
          />
          <Body />
          <ControlPanel {...screenPosition} />
        </Svg>
        <ScreenFace
          color={color}
          brightnessPct={device.brightnessPct}
          time={formatTime(now, timeZone)}
          temperature={formatSetpoint(targetC)}
          modeName={t(`modes.${device.mode}`)}
          isLocked={device.lock}
          style={screenPosition}
        />
      </View>
      <LinearGradient
        colors={[applyOpacity(colors.surface, 0), colors.surface]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', overflow: 'hidden' },
  drawing: { width: DRAWING_WIDTH, height: DRAWING_HEIGHT },
  offline: { opacity: opacities.disabled },
  canvas: { position: 'absolute', left: -GLOW_MARGIN },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 30 },
});

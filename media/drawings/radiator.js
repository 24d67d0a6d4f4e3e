import { colors } from '../../src/theme.js';
import { drawGroup, drawSeries } from '../animation.js';
import { drawWifiSymbol } from './symbols.js';

const FIN_COUNT = 5;
const SCREEN_INK = '#08222F';

export const KEY_POSITIONS = { minus: { x: 36, y: 119 }, plus: { x: 112, y: 119 } };

function drawScreen(gradientId, content) {
  return `<rect x="-57" y="-39" width="114" height="78" rx="9" fill="url(#${gradientId})"/>${content}`;
}

export function drawTemperatureScreen() {
  const text = `<text x="3" y="13" font-size="36" fill="${colors.textOnColor}">20.0°</text>`;
  return drawScreen('amber-screen', text);
}

export function drawCountdownScreen(remainingSeconds, totalSeconds) {
  const ring = `r="27" stroke="${colors.textOnColor}" stroke-width="5"`;
  return drawScreen(
    'amber-screen',
    `<circle ${ring} opacity=".15"/>
    <circle ${ring} pathLength="${totalSeconds}" transform="rotate(-90)"
      stroke-dasharray="${totalSeconds - remainingSeconds} ${totalSeconds}"/>
    <text y="11.5" font-size="32" fill="${colors.textOnColor}">${Math.max(1, Math.ceil(remainingSeconds))}</text>`,
  );
}

export function drawWifiScreen(level) {
  const symbol = drawGroup({ y: 21, scale: 2.5 }, drawWifiSymbol(SCREEN_INK, level));
  return drawScreen('blue-screen', symbol);
}

export function drawGlow(gradientId, opacity) {
  return `<ellipse cx="10" cy="95" rx="310" ry="250" fill="url(#${gradientId})" opacity="${opacity}"/>`;
}

export function drawHeatWaves(time) {
  return drawSeries(FIN_COUNT, (index) => {
    const phase = (time * 0.55 + index * 0.4) % 1;
    return drawGroup(
      { x: -150 + index * 64, y: -6 - phase * 34, opacity: Math.sin(phase * Math.PI) },
      `<path d="M0 0q-14-14 0-28t0-28" stroke="${colors.accent}" stroke-width="7"/>`,
    );
  });
}

/** The origin is the top left corner of the control panel; `screens` are stacked on its display. */
export function drawRadiator({ keyHighlight = 0, screens }) {
  const { minus, plus } = KEY_POSITIONS;
  const fins = drawSeries(
    FIN_COUNT,
    (index) => `<rect x="${-37 * (index + 1)}" width="33" height="250" rx="11" fill="url(#fin)"/>`,
  );
  const highlights = [minus, plus].map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="${14 * keyHighlight}" fill="${colors.accent}"/>`,
  );
  return `<rect x="-177" y="12" width="333" height="250" rx="16" fill="#000" opacity=".25"/>
    ${fins}
    <rect width="148" height="250" rx="16" fill="#E9E3DD"/>
    <rect x="12" y="12" width="124" height="88" rx="13" fill="#181515"/>
    ${drawGroup({ x: 74, y: 56 }, ...screens)}
    ${highlights.join('')}
    <g stroke="#5F5652" stroke-width="2.5">
      <path d="M${minus.x - 6} ${minus.y}h12M${plus.x - 6} ${plus.y}h12m-6-6v12"/>
      <circle cx="74" cy="${minus.y}" r="5.5"/>
    </g>
    <path d="M44 208h60M44 218h60M44 228h60" stroke="#D5CEC8" stroke-width="4"/>`;
}

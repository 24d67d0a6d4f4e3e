import { VIDEO_TIMELINES } from '../src/screens/pairing/videoTimelines.js';
import { colors } from '../src/theme.js';
import {
  drawGroup,
  drawSeries,
  drawThroughCamera,
  getProgress,
  getVisibility,
  interpolate,
} from './animation.js';
import { drawPhone } from './drawings/electronics.js';
import {
  KEY_POSITIONS,
  drawCountdownScreen,
  drawGlow,
  drawRadiator,
  drawTemperatureScreen,
  drawWifiScreen,
} from './drawings/radiator.js';
import { FLOOR_Y, drawPlant, drawWallAndFloor, drawWindow } from './drawings/room.js';
import { drawHand, drawRadioWaves, drawSuccessBadge, drawWifiSymbol } from './drawings/symbols.js';

const { power, keys, symbol, join } = VIDEO_TIMELINES.pairingMode.chapterStarts;
const HOLD_SECONDS = 5;
const HOLD_START = symbol - HOLD_SECONDS;
const CAMERA_KEYFRAMES = [
  { start: power, x: 180, y: 100, zoom: 1 },
  { start: keys - 0.3, x: 212, y: 92, zoom: 2.5 },
  { start: join - 0.3, x: 276, y: 96, zoom: 1.7 },
];

function drawPlugAndSocket(time) {
  const progress = getProgress(time, power + 0.4, 1.2);
  const x = interpolate(296, 316, progress);
  const y = interpolate(170, 128, progress);
  return `<rect x="304" y="116" width="24" height="24" rx="6" fill="#D5CEC8"/>
    <circle cx="316" cy="128" r="8" fill="#B5ACA7"/>
    <path d="M312.5 128h.1m6.8 0h.1" stroke="${colors.surface}" stroke-width="2.6"/>
    <path d="M260 148C282 148 268 178 ${x - 14} ${interpolate(177, 164, progress)}Q${x} ${interpolate(177, 156, progress)} ${x} ${y}"
      stroke="#C8C0B9" stroke-width="2.2"/>
    <circle cx="${x}" cy="${y}" r="7" fill="${colors.text}"/>
    <rect x="${x - 2}" y="${y - 4}" width="4" height="13" rx="2" fill="#D5CEC8"/>`;
}

function drawPressingHands(time) {
  const distance = 130 * (1 - getVisibility(time, HOLD_START - 0.9, symbol + 1.3, 0.9));
  const hand = drawGroup({ rotation: -20 }, drawGroup({ y: 5 + distance, scale: 0.9 }, drawHand()));
  return drawGroup(
    { opacity: getVisibility(time, HOLD_START - 0.9, symbol + 1.3, 0.2) },
    drawGroup(KEY_POSITIONS.minus, `<g transform="scale(-1 1)">${hand}</g>`),
    drawGroup(KEY_POSITIONS.plus, hand),
  );
}

function drawHeater(time) {
  const powerProgress = getProgress(time, power + 1.6, 0.6);
  const pairingProgress = getProgress(time, symbol - 0.1, 0.3);
  const remainingSeconds = Math.min(HOLD_SECONDS, Math.max(0, symbol - time));
  return drawGroup(
    { x: 205, y: 58, scale: 0.4 },
    drawGlow('amber-glow', powerProgress - pairingProgress),
    drawGlow('blue-glow', pairingProgress * (0.85 + 0.15 * Math.sin(time * 5))),
    drawRadiator({
      keyHighlight: getVisibility(time, HOLD_START - 0.25, symbol + 0.7, 0.3),
      screens: [
        drawGroup({ opacity: powerProgress }, drawTemperatureScreen()),
        drawGroup(
          { opacity: getProgress(time, HOLD_START - 0.1, 0.2) },
          drawCountdownScreen(remainingSeconds, HOLD_SECONDS),
        ),
        drawGroup({ opacity: pairingProgress }, drawWifiScreen(((time - symbol) * 6) % 6)),
      ],
    }),
    drawPressingHands(time),
  );
}

function drawOtherNetworkRow(index) {
  return drawGroup(
    { y: index * 32 },
    `<rect width="96" height="27" rx="9" fill="${colors.surface}"/>
    <path d="M31 13.500h${[40, 28, 46][index]}" stroke="${colors.track}" stroke-width="5"/>`,
    drawGroup({ x: 15, y: 18, scale: 0.5 }, drawWifiSymbol(colors.textSecondary, 3 - index)),
  );
}

function drawHeaterNetworkRow(joinProgress) {
  return `<rect width="96" height="27" rx="9" fill="#4A3A2F" stroke="${colors.accent}" stroke-width="1.2"/>
    <path d="M8 9v9m3.6-9v9m3.6-9v9" stroke="#EDE7E2" stroke-width="2.7"/>
    <rect x="17.6" y="7.6" width="6" height="11.8" rx="1.5" fill="#EDE7E2"/>
    <rect x="18.8" y="9" width="3.6" height="3.6" rx=".8" fill="#2FA9E4"/>
    <path d="M31 13.500h36" stroke="${colors.accent}" stroke-width="5"/>
    ${drawGroup({ x: 83, y: 13.5, scale: 0.8 * joinProgress }, drawSuccessBadge())}`;
}

function drawWifiSettings(time) {
  const insertionProgress = getProgress(time, join + 1.5, 0.6);
  const handDistance = 150 * (1 - getVisibility(time, join + 2.2, join + 4, 0.8));
  return drawGroup(
    { x: 222, y: interpolate(215, 14, getProgress(time, join + 0.1, 1)) },
    drawPhone(
      drawGroup({ x: 25, y: 45, scale: 0.85 }, drawWifiSymbol(colors.text)),
      `<rect x="77" y="30" width="28" height="16" rx="8" fill="${colors.success}"/>
      <circle cx="97" cy="38" r="6.2" fill="#FFF"/>`,
      drawGroup({ x: 10, y: 58 + 32 * insertionProgress }, drawSeries(3, drawOtherNetworkRow)),
      drawGroup(
        { x: 10, y: 58, opacity: getProgress(time, join + 1.8, 0.4) },
        drawHeaterNetworkRow(getProgress(time, join + 3.2, 0.4)),
      ),
    ),
    drawGroup(
      { x: 58, y: 72, rotation: -16 },
      drawGroup({ y: handDistance, scale: 0.8 }, drawHand()),
    ),
  );
}

/** Plugging the heater in, holding both keys, and joining its access point on a phone. */
export function drawPairingModeScene(time) {
  return [
    drawThroughCamera(
      time,
      CAMERA_KEYFRAMES,
      drawWallAndFloor(),
      drawGroup({ x: 28, y: 26 }, drawWindow(time)),
      drawGroup({ x: 96, y: FLOOR_Y + 4 }, drawPlant(time)),
      drawPlugAndSocket(time),
      drawHeater(time),
    ),
    drawGroup(
      { x: 156, y: 80, opacity: getProgress(time, join + 0.7, 0.5) },
      drawRadioWaves(time, colors.info, 54),
    ),
    drawWifiSettings(time),
  ].join('');
}

import { colors } from '../../src/theme.js';
import { drawGroup, drawSeries } from '../animation.js';

function drawArc(radius, attributes) {
  const offset = radius * Math.SQRT1_2;
  return `<path d="M${-offset} ${-offset}A${radius} ${radius} 0 0 1 ${offset} ${-offset}" ${attributes}/>`;
}

/** The origin is the dot; `level`, from 0 to 3, is the number of lit arcs. */
export function drawWifiSymbol(color, level = 3) {
  const arcs = drawSeries(3, (index) => {
    const opacity = Math.min(1, Math.max(0.2, level - index));
    return drawArc(6.5 + index * 5.5, `stroke="${color}" stroke-width="2.8" opacity="${opacity}"`);
  });
  return `<circle r="2.2" fill="${color}"/>${arcs}`;
}

/** Arcs that travel to the right of the origin and fade out at `range`. */
export function drawRadioWaves(time, color, range) {
  const waves = drawSeries(4, (index) => {
    const phase = (time * 0.6 + index / 4) % 1;
    const opacity = Math.sin(phase * Math.PI) * (1 - phase / 2);
    return drawArc(8 + phase * range, `stroke="${color}" stroke-width="2.4" opacity="${opacity}"`);
  });
  return drawGroup({ rotation: 90 }, waves);
}

export function drawSuccessBadge() {
  return `<circle r="10" fill="${colors.success}"/>
    <path d="M-4.5 .3l3 3 6-6.4" stroke="${colors.tabBar}" stroke-width="2.3"/>`;
}

export function drawFailureBadge() {
  return `<circle r="10" fill="${colors.danger}"/>
    <path d="M-3.6-3.600l7.2 7.200m0-7.200l-7.2 7.2" stroke="${colors.tabBar}" stroke-width="2.3"/>`;
}

export function drawKeySymbol(color) {
  return `<circle cx="-5" r="3.6" stroke="${color}" stroke-width="2"/>
    <path d="M-1 0h10v4m-4-4v3" stroke="${color}" stroke-width="2"/>`;
}

export function drawGlobe(color) {
  return `<circle r="20" fill="${colors.background}"/>
    <g stroke="${color}" stroke-width="1.7">
      <circle r="13"/><ellipse rx="5.5" ry="13"/><path d="M-12-4.500h24M-12 4.500h24"/>
    </g>`;
}

export function drawRestartSymbol() {
  return `<circle r="12" fill="${colors.accent}"/>
    <path d="M5.8 1.600A6 6 0 1 1 4.6-3.900M5.4-7.400v4h-4" stroke="${colors.textOnColor}" stroke-width="2"/>`;
}

/** A pointing hand whose fingertip is at the origin. */
export function drawHand() {
  return `<rect x="-9" y="3" width="26" height="90" rx="13" fill="#000" opacity=".14"/>
    <rect x="43" y="55" width="19" height="60" rx="9.5" fill="#BD7D59"/>
    <rect x="26" y="46" width="20" height="60" rx="10" fill="#C58560"/>
    <rect x="8" y="39" width="21" height="60" rx="10.5" fill="#D0926C"/>
    <path d="M-12 76h74v34q0 24-12 40h-54q-26-30-28-62 10-8 20 10z" fill="#D0926C"/>
    <path d="M-11 11a11 11 0 0 1 22 0l2 100h-26z" fill="url(#skin)"/>
    <rect x="-6.5" y="3.5" width="13" height="15" rx="6" fill="#F6D5C0"/>
    <path d="M-5 33q5-2 10 0M-4 37.500q4-1.5 8 0" stroke="#B87753" opacity=".7"/>
    <rect x="-12" y="144" width="70" height="60" rx="6" fill="#2D4D68"/>`;
}

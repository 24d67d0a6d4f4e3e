import { colors } from '../../src/theme.js';
import { FRAME, drawGroup, getProgress } from '../animation.js';

const GRADIENTS = `
  <linearGradient id="fin">
    <stop stop-color="#D9D2CC"/><stop offset=".4" stop-color="#F4EFEA"/>
    <stop offset="1" stop-color="#C8C0B9"/>
  </linearGradient>
  <linearGradient id="blue-screen" x2="1" y2="1">
    <stop stop-color="#9BE0FF"/><stop offset="1" stop-color="#2FA9E4"/>
  </linearGradient>
  <linearGradient id="amber-screen" x2="1" y2="1">
    <stop stop-color="#FFDCA3"/><stop offset="1" stop-color="#FF9F4A"/>
  </linearGradient>
  <radialGradient id="blue-glow">
    <stop stop-color="#4FC3F7" stop-opacity=".6"/>
    <stop offset="1" stop-color="#4FC3F7" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="amber-glow">
    <stop stop-color="#FF9F4A" stop-opacity=".6"/>
    <stop offset="1" stop-color="#FF9F4A" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#10283B"/><stop offset=".45" stop-color="#2D4D68"/>
    <stop offset=".72" stop-color="#946A6C"/><stop offset=".9" stop-color="#F0A468"/>
  </linearGradient>
  <linearGradient id="wall" x2="0" y2="1">
    <stop stop-color="#332D31"/><stop offset="1" stop-color="#453B3B"/>
  </linearGradient>
  <linearGradient id="skin">
    <stop stop-color="#E5AC86"/><stop offset="1" stop-color="#CC8B65"/>
  </linearGradient>
  <linearGradient id="bottom-fade" x2="0" y2="1">
    <stop offset=".87" stop-color="${colors.surface}" stop-opacity="0"/>
    <stop offset=".99" stop-color="${colors.surface}"/>
  </linearGradient>`;

/** Returns one frame as an SVG document. The end dissolves into the start, so the video loops. */
export function drawFrame(time, durationSeconds, drawScene) {
  const { width, height } = FRAME;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" fill="none"
      stroke-linecap="round" stroke-linejoin="round" font-family="Manrope" text-anchor="middle">
      <defs>${GRADIENTS}</defs>
      <rect width="${width}" height="${height}" fill="${colors.surface}"/>
      ${drawScene(time)}
      ${drawGroup({ opacity: getProgress(time, durationSeconds - 0.6, 0.6) }, drawScene(0))}
      <rect width="${width}" height="${height}" fill="url(#bottom-fade)"/>
    </svg>`;
}

import { colors } from '../../src/theme.js';
import { drawSeries } from '../animation.js';

/** A phone 116 units wide, with its top left corner at the origin. */
export function drawPhone(...screenFragments) {
  return `<rect x="4" y="5" width="116" height="230" rx="20" fill="#000" opacity=".3"/>
    <rect width="116" height="230" rx="20" fill="#0F0D0D" stroke="#7B726D" stroke-width="1.5"/>
    <rect x="4" y="4" width="108" height="222" rx="16" fill="${colors.background}"/>
    <rect x="44" y="9" width="28" height="7" rx="3.5" fill="#0F0D0D"/>
    ${screenFragments.join('')}`;
}

/** A router that stands on the origin, with `litCount` of its three lights on. */
export function drawRouter({ litCount, lightColor }) {
  const lights = drawSeries(3, (index) => {
    const color = index < litCount ? lightColor : '#A69D97';
    return `<circle cx="${-23 + index * 5.5}" cy="-12" r="1.8" fill="${color}"/>`;
  });
  return `<path d="M-20-20l-4-26M20-20l4-26" stroke="#C8C0B9" stroke-width="3.5"/>
    <path d="M-22-1.500h5M17-1.500h5" stroke="#7B726D" stroke-width="3"/>
    <rect x="-30" y="-22" width="60" height="20" rx="6" fill="#E9E3DD"/>
    ${lights}`;
}

import { drawSeries } from '../animation.js';

export const FLOOR_Y = 172;

export function drawWallAndFloor() {
  return `<rect x="-200" y="-100" width="760" height="${FLOOR_Y + 100}" fill="url(#wall)"/>
    <rect x="-200" y="${FLOOR_Y - 5}" width="760" height="5" fill="#524846"/>
    <rect x="-200" y="${FLOOR_Y}" width="760" height="100" fill="#282323"/>`;
}

/** A window on the dusk landscape, with its top left corner at the origin. */
export function drawWindow(time) {
  const stars = drawSeries(9, (index) => {
    const opacity = 0.55 + 0.35 * Math.sin(time * 2 + index * 1.7);
    const position = `cx="${6 + ((index * 29) % 62)}" cy="${6 + ((index * 17) % 34)}"`;
    return `<circle ${position} r=".6" fill="#FFF" opacity="${opacity}"/>`;
  });
  return `<rect width="72" height="88" fill="url(#sky)"/>
    ${stars}
    <path d="M56 11a7 7 0 1 0 6 10 6 6 0 0 1-6-10" fill="#FFDCA3"/>
    <path d="M0 72q16-11 36-3t36-3v22H0z" fill="#4A4256"/>
    <path d="M0 81q30-10 72-2v9H0z" fill="#322D3A"/>
    <path d="M20 56c6 11 6 26 1.5 32h-3C14 82 15 67 20 56M10 68c4 7 5 16 1 20H9c-4-4-3-13 1-20" fill="#1B2026"/>
    <rect width="72" height="88" rx="4" stroke="#1D1B22" stroke-width="4"/>
    <path d="M36 0v88M0 42h72" stroke="#1D1B22" stroke-width="2.2"/>
    <rect x="-7" y="88" width="86" height="5" rx="2" fill="#5F5451"/>`;
}

/** A potted plant that stands on the origin. */
export function drawPlant(time) {
  const leaves = [-48, 46, -24, 22, 0].map((angle, index) => {
    const rotation = angle + 1.5 * Math.sin(time * 1.3 + index);
    return `<path d="M0 0c-8-14-6-28 0-38 6 10 8 24 0 38" fill="${index % 2 ? '#4F8A69' : '#63A57F'}"
      transform="translate(0 -16) rotate(${rotation}) scale(${0.72 + index * 0.07})"/>`;
  });
  return `${leaves.join('')}
    <path d="M-10-17h20l-2.5 17h-15z" fill="#B9714A"/>
    <rect x="-11.5" y="-20" width="23" height="5" rx="2" fill="#D18558"/>`;
}

/** A side table that stands on the origin and is 34 units high. */
export function drawSideTable() {
  return `<path d="M-27-14l-4 15M27-14l4 15" stroke="#6B4B38" stroke-width="3.5"/>
    <rect x="-38" y="-34" width="76" height="21" rx="4" fill="#8A6046"/>
    <rect x="-33" y="-30" width="66" height="13" rx="2" fill="#7A543D"/>
    <circle cy="-23.5" r="1.8" fill="#FFDCA3"/>`;
}

/** A lit lamp whose bulb is at the origin. */
export function drawPendantLamp() {
  return `<circle cy="14" r="85" fill="url(#amber-glow)" opacity=".45"/>
    <path d="M0-150v136" stroke="#1D1B22" stroke-width="1.5"/>
    <circle r="5" fill="#FFDCA3"/>
    <path d="M-17 0a17 15 0 0 1 34 0z" fill="#1D1B22"/>`;
}

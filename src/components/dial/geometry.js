import { SETPOINT_RANGE } from '../../helpers/temperature.js';

// Angles are in degrees, clockwise from the top of the dial. Points are relative to its top left.
export const DIAL_SIZE = 288;
export const RING_RADIUS = 124;
export const RING_WIDTH = 16;
export const START_ANGLE = -135;
export const END_ANGLE = 135;

const CENTER = DIAL_SIZE / 2;
const RING_TOUCH_MARGIN = 22;
const FULL_TURN = 360;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_TEMPERATURE_C = SETPOINT_RANGE.minC;
const ANGLE_PER_CELSIUS = (END_ANGLE - START_ANGLE) / (SETPOINT_RANGE.maxC - MIN_TEMPERATURE_C);

/** A temperature beyond the scale maps to the nearest end of the ring. */
export function getAngle(temperatureC) {
  'worklet';
  const angle = START_ANGLE + (temperatureC - MIN_TEMPERATURE_C) * ANGLE_PER_CELSIUS;
  return Math.min(END_ANGLE, Math.max(START_ANGLE, angle));
}

export function getTemperatureC(angle) {
  'worklet';
  return MIN_TEMPERATURE_C + (angle - START_ANGLE) / ANGLE_PER_CELSIUS;
}

export function getPoint(angle, radius) {
  'worklet';
  const radians = angle * RADIANS_PER_DEGREE;
  return { x: CENTER + radius * Math.sin(radians), y: CENTER - radius * Math.cos(radians) };
}

/** Returns the length of the ring from its start to `angle`. */
export function getRingLength(angle) {
  'worklet';
  return (angle - START_ANGLE) * RADIANS_PER_DEGREE * RING_RADIUS;
}

/**
 * Returns the angle of a point, within half a turn of `previousAngle`. A drag through the gap thus
 * continues past the end that it left, instead of wrapping around to the other end.
 */
export function getPointerAngle({ x, y }, previousAngle) {
  'worklet';
  const angle = Math.atan2(x - CENTER, CENTER - y) / RADIANS_PER_DEGREE;
  return angle + Math.round((previousAngle - angle) / FULL_TURN) * FULL_TURN;
}

/** The ends have no touch margin: a press that misses − or + must not select 5 or 30 °C. */
export function isOnRing(point) {
  'worklet';
  const radius = Math.hypot(point.x - CENTER, point.y - CENTER);
  return (
    Math.abs(radius - RING_RADIUS) <= RING_TOUCH_MARGIN &&
    Math.abs(getPointerAngle(point, 0)) <= END_ANGLE
  );
}

/** Returns the SVG path data of a clockwise arc. */
export function buildArcPath(startAngle, endAngle, radius) {
  const start = getPoint(startAngle, radius);
  const end = getPoint(endAngle, radius);
  const largeArcFlag = endAngle - startAngle > FULL_TURN / 2 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** Returns the SVG path data of a radial line. */
export function buildTickPath(angle, innerRadius, outerRadius) {
  const inner = getPoint(angle, innerRadius);
  const outer = getPoint(angle, outerRadius);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

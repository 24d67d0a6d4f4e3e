import { convertToUnit, HOTEL_SETPOINT_RANGE } from '../helpers/temperature.js';
import { useFormatters } from './useFormatters.js';

/** Returns the setpoints that hotel mode allows, in whole degrees: "19–23°" or "66–73°". */
export function useHotelRangeText() {
  const { unit } = useFormatters();
  const { minC, maxC } = HOTEL_SETPOINT_RANGE;
  return `${Math.round(convertToUnit(minC, unit))}–${Math.round(convertToUnit(maxC, unit))}°`;
}

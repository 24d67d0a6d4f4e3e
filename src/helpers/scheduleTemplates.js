import { SLOTS_PER_HOUR, SLOTS_PER_WEEK } from './schedule.js';
import { DAY_INDEXES, paintBlock, WEEKDAY_INDEXES, WEEKEND_INDEXES } from './scheduleEditing.js';

const TEMPLATES = {
  workday: {
    baseMode: 'eco',
    periods: [
      { dayIndexes: WEEKDAY_INDEXES, mode: 'comfort', startHour: 6.5, endHour: 8.5 },
      { dayIndexes: WEEKDAY_INDEXES, mode: 'antifrost', startHour: 8.5, endHour: 17 },
      { dayIndexes: WEEKDAY_INDEXES, mode: 'comfort', startHour: 17, endHour: 22.5 },
      { dayIndexes: WEEKEND_INDEXES, mode: 'comfort', startHour: 8, endHour: 23 },
    ],
  },
  home: {
    baseMode: 'eco',
    periods: [{ dayIndexes: DAY_INDEXES, mode: 'comfort', startHour: 7, endHour: 23 }],
  },
  office: {
    baseMode: 'antifrost',
    periods: [
      { dayIndexes: WEEKDAY_INDEXES, mode: 'eco', startHour: 5, endHour: 8 },
      { dayIndexes: WEEKDAY_INDEXES, mode: 'comfort', startHour: 8, endHour: 18 },
    ],
  },
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATES);

/**
 * @param {keyof typeof TEMPLATES} templateName
 * @returns {import('./schedule.js').SlotMode[]} A week.
 */
export function buildTemplateSlots(templateName) {
  const { baseMode, periods } = TEMPLATES[templateName];
  return periods.reduce(
    (slots, { dayIndexes, mode, startHour, endHour }) =>
      paintBlock(
        slots,
        { mode, startIndex: startHour * SLOTS_PER_HOUR, endIndex: endHour * SLOTS_PER_HOUR },
        dayIndexes,
      ),
    Array(SLOTS_PER_WEEK).fill(baseMode),
  );
}

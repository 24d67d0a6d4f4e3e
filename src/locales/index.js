import merge from 'lodash/merge.js';
import control from './parts/control.json';
import kit from './parts/kit.json';
import lead from './parts/lead.json';
import pairing from './parts/pairing.json';
import schedules from './parts/schedules.json';
import statistics from './parts/statistics.json';

export const DEFAULT_LOCALE = 'en';

export const translationsByLocale = merge({}, lead, kit, control, schedules, pairing, statistics);

export const SUPPORTED_LOCALES = Object.keys(translationsByLocale);

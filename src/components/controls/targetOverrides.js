import { colors, modeColors } from '../../theme.js';

/** The appearance of each `TargetReason` that takes precedence over the mode. */
export const TARGET_OVERRIDES = {
  window: {
    icon: 'window-open-variant',
    color: modeColors.antifrost,
    labelKey: 'deviceStatus.windowOpen',
  },
  boost: { icon: 'timer-outline', color: colors.heat, labelKey: 'boost.title' },
  holiday: { icon: 'bag-suitcase-outline', color: modeColors.antifrost, labelKey: 'holiday.title' },
};

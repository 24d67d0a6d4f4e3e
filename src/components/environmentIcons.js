import { modeColors } from '../theme.js';

/** The glyph and colour of each value of the server's `EnvironmentIcon`. */
export const ENVIRONMENT_ICONS = {
  sofa: { name: 'sofa-outline', color: modeColors.comfort },
  suitcase: { name: 'bag-suitcase-outline', color: modeColors.antifrost },
  moon: { name: 'weather-night', color: modeColors.auto },
  laptop: { name: 'laptop', color: modeColors.eco },
  sun: { name: 'weather-sunset-up', color: modeColors.comfort },
  snowflake: { name: 'snowflake', color: modeColors.antifrost },
  home: { name: 'home-outline', color: modeColors.auto },
  leaf: { name: 'leaf', color: modeColors.eco },
  dining: { name: 'silverware-fork-knife', color: modeColors.comfort },
  briefcase: { name: 'briefcase-outline', color: modeColors.antifrost },
  bed: { name: 'bed-outline', color: modeColors.auto },
  party: { name: 'party-popper', color: modeColors.eco },
};

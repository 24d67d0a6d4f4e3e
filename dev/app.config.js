import appConfig from '../app.json' with { type: 'json' };

const {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  experiments,
} = appConfig.expo;

/** The settings of app.json that apply without a native build, plus the browser preview. */
export default {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
};

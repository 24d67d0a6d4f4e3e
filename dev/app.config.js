import path from 'node:path';

import pick from 'lodash/pick.js';

import appConfig from '../app.json' with { type: 'json' };

/** The settings of app.json that apply without a native build. */
const SHARED_SETTING_NAMES = [
  'name',
  'slug',
  'version',
  'scheme',
  'orientation',
  'userInterfaceStyle',
  'backgroundColor',
  'experiments',
];

export default ({ projectRoot }) => ({
  ...pick(appConfig.expo, SHARED_SETTING_NAMES),
  platforms: ['ios', 'android', 'web'],
  // Expo resolves a relative `favicon` against the working directory.
  web: { favicon: path.join(projectRoot, '../assets/favicon.png') },
});

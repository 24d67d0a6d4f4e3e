const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

// Debug builds load their bundle and call the development API over cleartext on the LAN.
const DEBUG_POLICY = '<base-config cleartextTrafficPermitted="true" />';

function buildReleasePolicy(host) {
  return `<base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${host}</domain>
  </domain-config>`;
}

async function writePolicy(androidDirectory, sourceSet, policy) {
  const outputDirectory = path.join(androidDirectory, 'app/src', sourceSet, 'res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, `${RESOURCE_NAME}.xml`),
    `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  ${policy}
</network-security-config>
`,
  );
}

/**
 * Expo config plugin: Android release builds may use cleartext HTTP with `host` and no other.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{host: string}>}
 */
module.exports = function withCleartextHost(config, { host }) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const androidDirectory = modConfig.modRequest.platformProjectRoot;
      await writePolicy(androidDirectory, 'main', buildReleasePolicy(host));
      await writePolicy(androidDirectory, 'debug', DEBUG_POLICY);
      await writePolicy(androidDirectory, 'debugOptimized', DEBUG_POLICY);
      return modConfig;
    },
  ]);
};

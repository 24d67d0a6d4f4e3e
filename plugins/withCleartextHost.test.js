import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import withCleartextHost from './withCleartextHost.cjs';

const MANIFEST = '<manifest><application android:name=".MainApplication" /></manifest>';

let projectRoot;

function resolveSourcePath(relativePath) {
  return path.join(projectRoot, 'android/app/src', relativePath);
}

beforeAll(async () => {
  projectRoot = await mkdtemp(path.join(tmpdir(), 'tepore-plugin-'));
  await mkdir(resolveSourcePath('main'), { recursive: true });
  await writeFile(resolveSourcePath('main/AndroidManifest.xml'), MANIFEST);
  const config = withCleartextHost({ name: 'Tepore', slug: 'tepore' }, { host: 'heater.test' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rm(projectRoot, { recursive: true }));

test('references the network security config from the manifest', async () => {
  const manifest = await readFile(resolveSourcePath('main/AndroidManifest.xml'), 'utf8');

  expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
});

test('permits cleartext to the given host only in release builds', async () => {
  const policy = await readFile(
    resolveSourcePath('main/res/xml/network_security_config.xml'),
    'utf8',
  );

  expect(policy).toContain('<base-config cleartextTrafficPermitted="false" />');
  expect(policy.match(/<domain .*/g)).toEqual([
    '<domain includeSubdomains="false">heater.test</domain>',
  ]);
});

// Reads the source maps of `npm run build:bundles`, which list every module in each bundle.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

function readBuildFile(filePath) {
  return JSON.parse(readFileSync(`dist/${filePath}`, 'utf8'));
}

const { fileMetadata } = readBuildFile('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readBuildFile(`${fileMetadata[platform].bundle}.map`);
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));

  assert.ok(
    sources.includes('/src/App.jsx'),
    `The ${platform} source map does not list /src/App.jsx`,
  );
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle holds ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

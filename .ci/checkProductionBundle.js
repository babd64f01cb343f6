// Usage: checkProductionBundle.js EXPORT_DIRECTORY
// Fails when a bundle of `expo export --source-maps` holds a module from dev/ or test/.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(process.argv[2], relativePath), 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  assert.ok(
    sources.includes('/app/App.tsx'),
    `The ${platform} source paths are not relative to the project root.`,
  );
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds ${devSources.join(', ')}.`);
  console.log(`${platform}: none of ${sources.length} modules is from dev/ or test/.`);
}

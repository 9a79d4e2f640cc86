// Usage: node .ci/checkExport.js FOLDER, on the output of `expo export --source-maps`.
const { readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');

const LIMIT_MB = 6.5;
const NOT_FOR_RELEASE = /^\/(dev|tests)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

const folder = process.argv[2];
const { fileMetadata } = readJson(join(folder, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundle = join(folder, fileMetadata[platform].bundle);
  const sizeMb = statSync(bundle).size / 1e6;
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB from ${sources.length} files`);

  if (sizeMb >= LIMIT_MB) fail(`${platform}: the bundle must stay under ${LIMIT_MB} MB.`);
  // If paths took another form, the search below would pass by finding nothing.
  if (!sources.includes('/index.ts')) fail(`${platform}: the source map does not list /index.ts.`);
  for (const source of sources.filter((path) => NOT_FOR_RELEASE.test(path))) {
    fail(`${platform}: the bundle holds ${source}.`);
  }
}

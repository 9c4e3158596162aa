// Fails if a bundle of `expo export --source-maps` holds a file that is not product code.
const fs = require('node:fs');
const path = require('node:path');

const FORBIDDEN_SOURCE = /^\/(dev|e2e|test)\/|^\/src\/.*\.test\.js$/;
// Its absence means that the format of the paths changed, and FORBIDDEN_SOURCE matches nothing.
const REQUIRED_SOURCE = '/src/adapters/index.js';

const exportDirectory = process.argv[2];
const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(exportDirectory, fileName)));

for (const platform of ['android', 'ios']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle holds ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, e2e/ or test/.`);
}

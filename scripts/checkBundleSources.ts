// Fails unless the iOS and Android bundles in the given export directory hold src/ and nothing from dev/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const [exportDirectory = 'dist'] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);

  assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

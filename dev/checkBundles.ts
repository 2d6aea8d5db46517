// Exports the iOS and Android bundles, and fails if either holds development code.
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|e2e|server|core\/testing|node_modules\/react-native-web)\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

// The Hermes compiler has no build for Linux on Arm, so the bundles stay JavaScript.
execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {stdio: 'inherit', env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'}},
);

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(platform);
  if (!sources.some(source => /^\/?src\/app\/App\.tsx$/.test(source))) {
    throw new Error(`the ${platform} source map does not list src/app/App.tsx`);
  }
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

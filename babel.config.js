const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/** In react-native-dotenv's order: a later file wins, and the process environment wins over all. */
const RELEASE_ENV_FILES = [
  '.env',
  '.env.production',
  '.env.local',
  '.env.production.local',
];

/** Android and iOS block cleartext requests in a release build. */
function checkReleaseApiUrl() {
  const fileValues = RELEASE_ENV_FILES.map(fileName =>
    path.join(__dirname, fileName),
  )
    .filter(existsSync)
    .map(filePath => parseEnv(readFileSync(filePath, 'utf8')));
  const { API_BASE_URL } = Object.assign({}, ...fileValues, process.env);
  if (!API_BASE_URL?.startsWith('https://')) {
    throw new Error(
      `A release bundle needs an https:// API_BASE_URL in .env.production, but it is ${API_BASE_URL}.`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    checkReleaseApiUrl();
  }
  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      // Memoises components and hooks. It must see the source before any other plugin.
      'babel-plugin-react-compiler',
      // zod's ES module build uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['module:react-native-dotenv', { allowUndefined: false, quiet: true }],
    ],
  };
};

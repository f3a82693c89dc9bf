const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Babel inlines API_BASE_URL, so the transform cache must be invalidated when it changes. */
function hashEnvironment() {
  const hash = createHash('sha256').update(process.env.API_BASE_URL ?? '');
  for (const fileName of readdirSync(__dirname)) {
    if (fileName.startsWith('.env')) {
      hash.update(readFileSync(path.join(__dirname, fileName)));
    }
  }
  return hash.digest('hex');
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: hashEnvironment(),
  resolver: { blockList: [/\/server\/\.(venv|media)\//] },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});

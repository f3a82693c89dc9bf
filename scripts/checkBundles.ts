/** Builds the release bundle of each platform, compiles it with hermesc and inspects its contents. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const DEV_ONLY_DIRECTORIES = ['benchmarks', 'dev', 'e2e', 'test'];

function checkBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    'react-native',
    [
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      sourceMapPath,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, API_BASE_URL: 'https://api.example.com' },
    },
  );
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );

  const bundle = readFileSync(bundlePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const devOnlySources = sources.filter(source =>
    DEV_ONLY_DIRECTORIES.some(directory =>
      source.startsWith(path.resolve(directory) + path.sep),
    ),
  );
  assert.ok(
    sources.includes(path.resolve('src/app/App.tsx')),
    `${sourceMapPath} does not list the app's sources.`,
  );
  assert.deepEqual(
    devOnlySources,
    [],
    `${bundlePath} contains development modules.`,
  );
  assert.ok(
    !bundle.includes('demo@example.com'),
    `${bundlePath} contains the demo login.`,
  );
  assert.ok(
    bundle.includes('"bg-primary":'),
    `${bundlePath} contains no compiled styles.`,
  );
  console.log(
    `${platform}: ${sources.length} modules compiled by hermesc, none from dev/`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Sequential, because starting Metro empties NativeWind's generated styles for every platform.
['ios', 'android'].forEach(checkBundle);

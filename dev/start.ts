/** Starts the API, Metro and the browser preview, and stops all three when one exits. */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

const packageCheck = spawnSync('poetry', [
  '-C',
  'server',
  'run',
  'python',
  '-c',
  'import renokira.app',
]);
if (packageCheck.status !== 0) {
  console.error(
    "The server's packages are missing. Run: poetry -C server install",
  );
  process.exit(1);
}

const databaseCheck = spawnSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-m', 'dev.check_database'],
  { stdio: 'inherit' },
);
if (databaseCheck.status !== 0) {
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'api', command: 'poetry -C server run python -m dev --seed' },
    { name: 'metro', command: 'react-native start' },
    { name: 'preview', command: 'vite --config dev/vite.config.mts' },
  ],
  {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['blue', 'magenta', 'green'],
  },
);
result.catch(() => {
  process.exitCode = 1;
});

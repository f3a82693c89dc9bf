import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 120_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the real API on `databaseUrl`, or else on a temporary database that `stop` drops. */
export async function startApiServer(databaseUrl?: string): Promise<{
  url: string;
  stop: () => Promise<void>;
}> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    'poetry',
    [
      '-C',
      'server',
      'run',
      'python',
      '-m',
      'dev',
      ...(databaseUrl ? [] : ['--temporary']),
      '--port',
      String(port),
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        ...(databaseUrl && { DATABASE_URL: databaseUrl }),
      },
    },
  );
  const exit = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGTERM');
    await exit;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    if (
      await fetch(`${url}/health`).then(
        response => response.ok,
        () => false,
      )
    ) {
      return { url, stop };
    }
    await sleep(POLL_INTERVAL_MS);
  }
  await stop();
  throw new Error(`The API did not start on ${url}.`);
}

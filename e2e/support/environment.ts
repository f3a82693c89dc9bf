import { existsSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5180);
export const API_PORT = PREVIEW_PORT + 1;

// Passkeys need the host name `localhost`.
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** The fixed code of the server's dev entry point. */
export const SIGN_IN_CODE = '123456';

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

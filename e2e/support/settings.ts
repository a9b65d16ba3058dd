import { existsSync } from 'node:fs';
import path from 'node:path';

/** The server listens on this port and the preview on the next. The server's data is private to its port. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SAMPLES_DIRECTORY = path.join(REPOSITORY_ROOT, 'server/dev/samples');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or the browser on `PATH`. Undefined selects the browser that Playwright installed. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

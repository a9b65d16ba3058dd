/** Starts the development server, Metro and the browser preview, and stops them together. */
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

const DEFAULT_API_PORT = 8080;
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const READINESS_POLL_INTERVAL_MS = 300;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  return lanInterface.address;
}

async function isReachable(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await isReachable(url))) {
    // An unreferenced timer lets the script exit when the processes have stopped.
    await sleep(READINESS_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function startDevelopmentProcesses(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const listenHost = lan ? '0.0.0.0' : '127.0.0.1';
  const publicHost = lan ? findLanAddress() : '127.0.0.1';
  const httpAddress = process.env.HTTP_ADDR ?? `${listenHost}:${DEFAULT_API_PORT}`;
  const apiPort = httpAddress.split(':').pop();
  const apiUrl = process.env.PUBLIC_URL ?? `http://${publicHost}:${apiPort}`;
  const appEnvironment = { EXPO_PUBLIC_API_URL: apiUrl };

  const { result } = concurrently(
    [
      { name: 'server', command: 'go -C server run ./dev', env: { HTTP_ADDR: httpAddress, PUBLIC_URL: apiUrl } },
      {
        name: 'metro',
        command: `npm run --silent start -- --port ${METRO_PORT} --host ${lan ? 'lan' : 'localhost'}`,
        // The app uses none of Expo's hosted services.
        env: { ...appEnvironment, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
      {
        name: 'preview',
        command: `npm run --silent preview -- --port ${PREVIEW_PORT} --strictPort --host ${listenHost} --logLevel warn`,
        env: appEnvironment,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'blue', 'green'] },
  );
  result.catch(() => {
    process.exitCode = 1;
  });

  await waitUntilReachable(`http://127.0.0.1:${apiPort}/readyz`);
  await waitUntilReachable(`http://127.0.0.1:${PREVIEW_PORT}`);
  console.log(`
Cutaway is running.
  Browser preview  http://${publicHost}:${PREVIEW_PORT}
  API              ${apiUrl}
  Metro            http://${publicHost}:${METRO_PORT}
`);
}

void startDevelopmentProcesses();

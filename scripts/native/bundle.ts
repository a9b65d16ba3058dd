import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export type NativePlatform = 'ios' | 'android';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };

export function buildBundle(platform: NativePlatform, bundlePath: string): void {
  const options = {
    platform,
    'entry-file': 'index.js',
    dev: 'false',
    minify: 'false',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': '2',
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('npx', ['expo', 'export:embed', ...flags], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.cutaway.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

export function checkBundleSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => source.replace(process.cwd(), '').replace(/^\//, ''));
  assert.ok(modulePaths.includes('App.tsx'), 'source map paths are not relative to the repository root');

  const forbiddenPattern = /^(dev|e2e|src\/__tests__)\/|node_modules\/(react-dom|react-native-web)\//;
  assert.deepEqual(
    modulePaths.filter(modulePath => forbiddenPattern.test(modulePath)),
    [],
  );

  const threeCopies = modulePaths.filter(modulePath =>
    /three\/(build\/three\.(core\.js|cjs)|src\/constants\.js)$/.test(modulePath),
  );
  assert.equal(threeCopies.length, 1, `expected 1 copy of three, found: ${threeCopies.join(', ')}`);
}

export function compileBundle(bundlePath: string): void {
  const binaryDirectory = HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin';
  const compiler = path.join('node_modules/hermes-compiler/hermesc', binaryDirectory, 'hermesc');
  execFileSync(compiler, ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], { stdio: 'inherit' });
}

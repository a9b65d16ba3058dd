// Checks the phone builds as far as is possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundleBoots } from './native/boot';
import { buildBundle, checkBundleSources, compileBundle } from './native/bundle';
import { checkAndroidProject, checkAutolinking, checkIosProject } from './native/projects';

function runCheck(description: string, check: () => void): void {
  check();
  console.log(`ok  ${description}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cutaway-native-'));
try {
  runCheck('ios: project declares the package type and the fonts, and no permission', checkIosProject);
  runCheck('android: project declares the package type and the fonts, and no runtime permission', checkAndroidProject);
  for (const platform of ['ios', 'android'] as const) {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    runCheck(`${platform}: every native dependency is autolinked`, () => checkAutolinking(platform));
    runCheck(`${platform}: release bundle builds`, () => buildBundle(platform, bundlePath));
    runCheck(`${platform}: bundle has no development or browser code, and one three`, () =>
      checkBundleSources(bundlePath),
    );
    runCheck(`${platform}: bundle registers the root component`, () => checkBundleBoots(platform, bundlePath));
    runCheck(`${platform}: hermesc compiles the bundle`, () => compileBundle(bundlePath));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}

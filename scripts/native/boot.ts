import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import type { NativePlatform } from './bundle';

/** Removes what V8 has and Hermes lacks. */
const HERMES_PRELUDE = `
  delete globalThis.WebAssembly;
  delete globalThis.FinalizationRegistry;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Atomics;
  delete Array.prototype.toSorted;
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames']) delete Intl[name];
`;

const DISPLAY_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1, densityDpi: 480 };

/** The constants that modules read while they load. Every native module shares them. */
const NATIVE_CONSTANTS = {
  Dimensions: { window: DISPLAY_METRICS, screen: DISPLAY_METRICS },
  reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  osVersion: '26.0',
  Version: 36,
  scriptURL: 'file:///main.jsbundle',
};

/** expo-constants parses the manifest of these modules if they have one. */
const EXPO_MODULES = { ExpoUpdates: {}, ExponentConstants: {} };

/** Returns a value that accepts any property access, call or construction, and does nothing. */
function createInertObject(properties: Record<PropertyKey, unknown> = {}): object {
  const values: Record<PropertyKey, unknown> = { [Symbol.toPrimitive]: () => '', ...properties };
  return new Proxy(function () {}, {
    get(target, key) {
      if (key === 'prototype') {
        return target.prototype;
      }
      return key in values || typeof key === 'symbol' ? values[key] : (values[key] = createInertObject());
    },
    set: (_target, key, value) => Reflect.set(values, key, value),
    apply: () => createInertObject(),
  });
}

/** Evaluates a release bundle with Hermes's globals and inert native modules, which exposes crashes at launch. */
export function checkBundleBoots(platform: NativePlatform, bundlePath: string): void {
  const callableModules = new Map<string, () => { getAppKeys(): string[] }>();
  const errors: unknown[] = [];
  const nativeModule = createInertObject({
    getConstants: () => NATIVE_CONSTANTS,
    reportException: (error: unknown) => errors.push(error),
  });

  const context = vm.createContext({
    HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) },
    RN$Bridgeless: true,
    RN$registerCallableModule: callableModules.set.bind(callableModules),
    RN$handleException: (error: unknown) => errors.push(error) > 0,
    nativeModuleProxy: new Proxy({}, { get: (_target, name) => (name === 'EXDevLauncher' ? undefined : nativeModule) }),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: createInertObject(),
    expo: createInertObject({ modules: createInertObject(EXPO_MODULES) }),
    __workletsModuleProxy: createInertObject(),
    __reanimatedModuleProxy: createInertObject(),
    TextEncoder,
    atob,
    btoa,
    ...Object.fromEntries(
      [
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'requestAnimationFrame',
        'cancelAnimationFrame',
      ].map(name => [name, () => 0]),
    ),
  });
  vm.runInContext(HERMES_PRELUDE, context);
  vm.runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: `${platform}.js` });

  assert.ifError(errors[0]);
  assert.ok(callableModules.get('AppRegistry')?.().getAppKeys().includes('main'), 'component main is not registered');
}

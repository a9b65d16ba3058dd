import NetInfo from '@react-native-community/netinfo';
import { totalMemory } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { nanoid } from 'nanoid/non-secure';
import { Appearance, AppState, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type { PlatformServices } from '../types';
import { captureView } from './captureView';
import { ExpoGlSurface } from './ExpoGlSurface';
import { files } from './files';
import { incomingFiles } from './incomingFiles';
import { keychain } from './keychain';
import { NativePdfView } from './NativePdfView';
import { resolveUri } from './paths';
import { picker } from './picker';
import { transfers } from './transfers';
import { zip } from './zip';

const ASSUMED_MEMORY_BYTES = 2 * 1024 ** 3;
const HAPTIC_TYPES = { selection: 'selection', impact: 'impactLight', success: 'notificationSuccess' } as const;

// By default NetInfo polls a third-party address to test reachability. The app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });
void SplashScreen.preventAutoHideAsync();

export const nativePlatform: PlatformServices = {
  files,
  zip,
  picker,
  transfers,
  keychain,
  incomingFiles,
  connectivity: {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  },
  foreground: {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
      return () => subscription.remove();
    },
  },
  async shareFile(path, mimeType) {
    await Share.open({ url: resolveUri(path), type: mimeType, failOnCancel: false });
  },
  captureView,
  openUrl: url => Linking.openURL(url),
  triggerHaptic: effect => trigger(HAPTIC_TYPES[effect]),
  acquireWakeLock() {
    const tag = nanoid();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
  setSystemTheme: preference => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  hideLaunchScreen: () => SplashScreen.hide(),
  totalMemoryBytes: totalMemory ?? ASSUMED_MEMORY_BYTES,
  GlSurface: ExpoGlSurface,
  PdfView: NativePdfView,
};

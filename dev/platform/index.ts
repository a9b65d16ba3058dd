import { domToBlob } from 'modern-screenshot';
import type { PlatformServices, Unsubscribe } from '@/platform/types';
import { createBlobFileService, createBlobZipService, readBlob, writeBlob } from './blobStorage';
import { CanvasGlSurface } from './CanvasGlSurface';
import { CanvasPdfView } from './CanvasPdfView';
import { indexedDbStore } from './indexedDbStore';
import { picker } from './picker';
import { transfers } from './transfers';

const KEYCHAIN_KEY = 'keychain';
const FREE_BYTES = 16 * 1024 ** 3;

function subscribeToWindow<Type extends keyof WindowEventMap>(
  types: Type[],
  listener: (event: WindowEventMap[Type]) => void,
): Unsubscribe {
  types.forEach(type => window.addEventListener(type, listener));
  return () => types.forEach(type => window.removeEventListener(type, listener));
}

/** Browser stand-ins. Dropping a file on the page receives it from another app, and sharing saves a download. */
export const browserPlatform: PlatformServices = {
  files: createBlobFileService(indexedDbStore, async () => FREE_BYTES),
  zip: createBlobZipService(indexedDbStore),
  picker,
  transfers,
  keychain: {
    readSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
    writeSecret: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
    removeSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
  },
  incomingFiles: {
    subscribe: listener =>
      subscribeToWindow(['dragover', 'drop'], event => {
        event.preventDefault();
        if (event.type === 'drop') {
          for (const file of event.dataTransfer?.files ?? []) {
            listener({ saveTo: destination => writeBlob(indexedDbStore, destination, file) });
          }
        }
      }),
  },
  connectivity: {
    subscribe(listener) {
      listener(navigator.onLine);
      return subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine));
    },
  },
  foreground: {
    subscribe(listener) {
      const emitVisibility = () => listener(document.visibilityState === 'visible');
      document.addEventListener('visibilitychange', emitVisibility);
      return () => document.removeEventListener('visibilitychange', emitVisibility);
    },
  },
  async shareFile(path, mimeType) {
    const href = URL.createObjectURL(new Blob([await readBlob(indexedDbStore, path)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
  },
  async captureView(view, destination) {
    // In react-native-web the ref of a view is its DOM element.
    const picture = await domToBlob(view as unknown as HTMLElement, { scale: window.devicePixelRatio });
    await writeBlob(indexedDbStore, destination, picture);
  },
  openUrl: async url => void window.open(url, '_blank', 'noopener'),
  triggerHaptic() {},
  acquireWakeLock: () => () => {},
  setSystemTheme() {},
  hideLaunchScreen() {},
  totalMemoryBytes: ((navigator as { deviceMemory?: number }).deviceMemory ?? 4) * 1024 ** 3,
  GlSurface: CanvasGlSurface,
  PdfView: CanvasPdfView,
};

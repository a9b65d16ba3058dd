import type { IncomingFile, PickedFile, PlatformServices, TransferService } from '@/platform/types';
import { createBlobFileService, createBlobZipService, type StoredFile } from '../../../dev/platform/blobStorage';
import { FakeGlSurface } from './FakeGlSurface';
import { FakePdfView } from './FakePdfView';

/** With an `initialValue`, new subscribers also receive the latest value. */
function createEmitter<Value>(initialValue?: Value) {
  const listeners = new Set<(value: Value) => void>();
  let latestValue = initialValue;
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      if (initialValue !== undefined) {
        listener(latestValue!);
      }
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      latestValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;

export function createFakePlatform() {
  const storedFiles = new Map<string, StoredFile>();
  const state = { freeBytes: 2 ** 34, secret: null as string | null, wakeLockCount: 0 };

  const services = {
    files: createBlobFileService(storedFiles, async () => state.freeBytes),
    zip: createBlobZipService(storedFiles),
    picker: {
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
      copyFile: jest.fn(),
      releaseFile: jest.fn(async () => {}),
    },
    transfers: { uploadFile: jest.fn(), downloadFile: jest.fn() } as jest.Mocked<TransferService>,
    keychain: {
      readSecret: async () => state.secret,
      writeSecret: async (secret: string) => void (state.secret = secret),
      removeSecret: async () => void (state.secret = null),
    },
    incomingFiles: createEmitter<IncomingFile>(),
    connectivity: createEmitter(true),
    foreground: createEmitter(true),
    shareFile: jest.fn(async (_path: string, _mimeType: string) => {}),
    captureView: jest.fn(async (_view: unknown, _destination: string) => {}),
    openUrl: jest.fn(async () => {}),
    triggerHaptic: jest.fn(),
    acquireWakeLock() {
      state.wakeLockCount += 1;
      return () => void (state.wakeLockCount -= 1);
    },
    setSystemTheme: jest.fn(),
    hideLaunchScreen: jest.fn(),
    totalMemoryBytes: 4 * 1024 ** 3,
    GlSurface: FakeGlSurface,
    PdfView: FakePdfView,
  } satisfies PlatformServices;

  return { ...services, state, storedFiles };
}

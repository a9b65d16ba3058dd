import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { GlSurfaceProps } from './glSurface';
import type { PdfViewProps } from './pdfView';

/** The system may delete anything under `cache` when storage runs low. */
export type StorageRoot = 'documents' | 'cache';

/** A path relative to a storage root. Absolute paths are never stored, because iOS moves the roots on update. */
export type StoragePath = `${StorageRoot}/${string}`;

export type Unsubscribe = () => void;

export interface DirectoryEntry {
  name: string;
  /** Meaningful for files only. */
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/** Every method that writes creates the missing parent directories of its destination. */
export interface FileService {
  exists(path: StoragePath): Promise<boolean>;
  /** Returns an empty list if `directory` does not exist. */
  listDirectory(directory: StoragePath): Promise<DirectoryEntry[]>;
  readText(path: StoragePath): Promise<string>;
  /** Returns fewer than `byteLength` bytes at the end of the file. */
  readBytes(path: StoragePath, byteOffset: number, byteLength: number): Promise<Uint8Array>;
  /** Replaces the file. A string is written as UTF-8. */
  writeFile(path: StoragePath, content: string | Uint8Array): Promise<void>;
  /** `destination` must not exist. */
  copyDirectory(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Atomically renames a file or directory within one storage root. `destination` must not exist. */
  movePath(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: StoragePath): Promise<void>;
  /** Returns a URI that image and PDF views can load. */
  getUri(path: StoragePath): Promise<string>;
  getFreeBytes(): Promise<number>;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

export interface ZipService {
  /** Rejects if `archive` is not a ZIP file. */
  listEntries(archive: StoragePath): Promise<ArchiveEntry[]>;
  extractArchive(archive: StoragePath, outputDirectory: StoragePath): Promise<void>;
  /** Entry paths are relative to `sourceDirectory`. */
  createArchive(sourceDirectory: StoragePath, archive: StoragePath): Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface PickerService {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  copyFile(file: PickedFile, destination: StoragePath): Promise<void>;
  /** Frees the temporary copy that the system made of `file`, if any. */
  releaseFile(file: PickedFile): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a successful download. */
  body: string;
}

/** Streams between disk and network. Both methods resolve for any HTTP status and reject on abort or I/O failure. */
export interface TransferService {
  uploadFile(file: PickedFile, request: TransferRequest): Promise<TransferResponse>;
  downloadFile(destination: StoragePath, request: TransferRequest): Promise<TransferResponse>;
}

export interface KeychainService {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

/** A file that another app hands to this one. Its name and type are not reliable, and access to it is temporary. */
export interface IncomingFile {
  saveTo(destination: StoragePath): Promise<void>;
}

export interface EventSource<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** A mounted view with `collapsable={false}`. */
export type CapturableView = View;

type HapticEffect = 'selection' | 'impact' | 'success';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Everything that needs native code. The entry point passes an implementation to `App`. */
export interface PlatformServices {
  files: FileService;
  zip: ZipService;
  picker: PickerService;
  transfers: TransferService;
  keychain: KeychainService;
  /** Emits the file that launched the app, then each later one. */
  incomingFiles: EventSource<IncomingFile>;
  /** Emits whether the device has a network connection: its current state, then each change. */
  connectivity: EventSource<boolean>;
  /** Emits whether the app is in the foreground, on each change. */
  foreground: EventSource<boolean>;
  /** Opens the system share sheet for a file under the `cache` root. Cancelling is not an error. */
  shareFile(path: StoragePath, mimeType: string): Promise<void>;
  /** Writes a PNG picture of `view`, at the screen's resolution. `destination` must not exist. */
  captureView(view: CapturableView, destination: StoragePath): Promise<void>;
  /** Opens `url` in the system browser. */
  openUrl(url: string): Promise<void>;
  triggerHaptic(effect: HapticEffect): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Applies the theme to system UI such as the keyboard and the pickers. */
  setSystemTheme(preference: ThemePreference): void;
  hideLaunchScreen(): void;
  /** The device's RAM, from which the 3D viewer derives its memory budget. */
  totalMemoryBytes: number;
  GlSurface: ComponentType<GlSurfaceProps>;
  PdfView: ComponentType<PdfViewProps>;
}

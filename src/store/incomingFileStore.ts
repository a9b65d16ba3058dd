import { create } from 'zustand';

interface IncomingFileState {
  /** True from the arrival of a file until a signed-in user starts to import it. */
  hasPendingFiles: boolean;
  /** Set when a file could not be received or imported, until the user dismisses the message. */
  failure: { error: unknown } | null;
}

export const useIncomingFileStore = create<IncomingFileState>(() => ({ hasPendingFiles: false, failure: null }));

export function setHasPendingFiles(hasPendingFiles: boolean): void {
  useIncomingFileStore.setState({ hasPendingFiles });
}

export function setImportFailure(failure: IncomingFileState['failure']): void {
  useIncomingFileStore.setState({ failure });
}

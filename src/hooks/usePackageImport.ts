import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { importIncomingFiles, type ImportedModel } from '@/services/packageImport';
import { useIncomingFileStore } from '@/store/incomingFileStore';

/** Imports received files as they arrive, and calls `onImported` with each model's ID. */
export function usePackageImport(onImported: (modelId: string) => void): void {
  const session = useSession();
  const showToast = useToast();
  const hasPendingFiles = useIncomingFileStore(state => state.hasPendingFiles);

  const handleImported = useEffectEvent(({ modelId, isDuplicate, areViewsSkipped }: ImportedModel) => {
    const message = isDuplicate ? 'This model is already in your library' : 'Added to your library';
    if (areViewsSkipped) {
      showToast(`${message}. The sender's saved views couldn't be added.`);
    } else {
      showToast(message, 'success');
    }
    onImported(modelId);
  });

  useEffect(() => {
    if (hasPendingFiles) {
      showToast('Opening the shared model…');
      void importIncomingFiles(session, imported => handleImported(imported));
    }
  }, [session, hasPendingFiles, showToast]);
}

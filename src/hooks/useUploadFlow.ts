import { useMutation } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { hasErrorCode } from '@/api/client';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { PACKAGE_EXTENSION } from '@/domain/packageArchive';
import { getFileExtension, validateUpload, type UploadRejection } from '@/domain/upload';
import type { PickedFile } from '@/platform/types';
import { receiveFile } from '@/services/packageImport';
import { startUpload } from '@/services/upload';
import { useAccount } from './useAccount';
import { useErrorToast } from './useErrorToast';
import { useFormats } from './useFormats';
import { useIsOnline } from './useIsOnline';

interface UploadSelection {
  file: PickedFile;
  rejection: UploadRejection | null;
  /** Constant across repeated confirmations, so that a lost response cannot reserve credits twice. */
  idempotencyKey: string;
  /** The balance at the first confirmation. From then on the server's balance may exclude this reservation. */
  balanceBefore?: number;
}

export type UploadFlow = ReturnType<typeof useUploadFlow>;

/** The state of the upload sheet, from the Upload button to the reservation of credits. */
export function useUploadFlow(onStarted: () => void) {
  const session = useSession();
  const { files, picker } = session.platform;
  const account = useAccount();
  const formats = useFormats();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selection, setSelection] = useState<UploadSelection | null>(null);
  const balance = selection?.balanceBefore ?? account.data?.credits;

  const confirmation = useMutation({
    mutationFn: ({ file, idempotencyKey }: UploadSelection) => startUpload(session, file, idempotencyKey),
    onSuccess() {
      setIsSheetOpen(false);
      onStarted();
    },
    onError(error, refusedSelection) {
      if (hasErrorCode(error, 'INSUFFICIENT_CREDITS')) {
        setSelection({ ...refusedSelection, balanceBefore: undefined });
      }
    },
  });

  const picking = useMutation({
    async mutationFn() {
      // A cached balance of 0 may predate a refund or a purchase.
      const refetchedAccount = account.refetch();
      if (account.data?.credits === 0 && (await refetchedAccount).data?.credits === 0) {
        return openSheet(null);
      }
      const rules = formats.data ?? (await formats.refetch({ throwOnError: true })).data;
      const file = rules && (await picker.pickFile());
      if (file && getFileExtension(file.name) === PACKAGE_EXTENSION) {
        closeSheet();
        await receiveFile(files, { saveTo: destination => picker.copyFile(file, destination) });
        await picker.releaseFile(file);
      } else if (file) {
        openSheet({ file, rejection: validateUpload(file, rules), idempotencyKey: nanoid() });
      }
    },
    onError: useErrorToast(),
  });

  function releaseSelection(): void {
    if (isSheetOpen && selection) {
      void picker.releaseFile(selection.file);
    }
  }

  function openSheet(newSelection: UploadSelection | null): void {
    releaseSelection();
    confirmation.reset();
    setSelection(newSelection);
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    if (!confirmation.isPending) {
      releaseSelection();
      setIsSheetOpen(false);
    }
  }

  return {
    isSheetOpen,
    /** Null when the sheet only explains that the balance is 0. */
    selection,
    balance,
    isPicking: picking.isPending,
    isConfirming: confirmation.isPending,
    confirmationError: confirmation.error,
    closeSheet,

    chooseFile(): void {
      if (isOnline) {
        picking.mutate();
      } else {
        showToast('Connect to upload.');
      }
    },

    confirmUpload(): void {
      if (selection) {
        setSelection({ ...selection, balanceBefore: balance });
        confirmation.mutate(selection);
      }
    },
  };
}

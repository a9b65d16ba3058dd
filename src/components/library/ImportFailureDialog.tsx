import { Dialog } from '@/components/common/Dialog';
import { describeError, INVALID_PACKAGE_MESSAGE } from '@/services/errorMessages';
import { InsufficientSpaceError } from '@/services/storage';
import { setImportFailure, useIncomingFileStore } from '@/store/incomingFileStore';

const INVALID_PACKAGE_ADVICE =
  "It isn't a Cutaway model, is damaged, or needs a newer version of the app. " +
  'Update Cutaway, or ask the sender to share it again. To open a CAD file, use Upload.';

export function ImportFailureDialog() {
  const failure = useIncomingFileStore(state => state.failure);
  return (
    <Dialog
      inline
      visible={failure !== null}
      title={INVALID_PACKAGE_MESSAGE}
      message={failure?.error instanceof InsufficientSpaceError ? describeError(failure.error) : INVALID_PACKAGE_ADVICE}
      closeLabel="OK"
      onClose={() => setImportFailure(null)}
    />
  );
}

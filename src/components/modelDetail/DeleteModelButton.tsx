import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useModelAction } from '@/hooks/useModelAction';
import { describeError } from '@/services/errorMessages';
import type { LibraryModel } from '@/services/library';

function describeConsequence({ origin, status }: LibraryModel): string {
  if (origin === 'shared') {
    return "It was shared with you and has no cloud copy, so you'll need the original file to open it again.";
  }
  if (status === 'ready' || status === 'failed') {
    return "It will be removed from the cloud and from this device. This can't be undone.";
  }
  return 'Work on it will stop, and its reserved credits will be refunded.';
}

export function DeleteModelButton({ model }: { model: LibraryModel }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useModelAction(model);

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label="Delete" icon={Trash2} variant="danger" onPress={openDialog} />
      <Dialog
        visible={isConfirming}
        title={`Delete “${model.name}”?`}
        message={describeConsequence(model)}
        error={deletion.error && describeError(deletion.error)}
        actions={[
          {
            label: 'Delete model',
            variant: 'danger',
            loading: deletion.isPending,
            onPress: () => deletion.mutate({ type: 'delete' }),
          },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import { useState } from 'react';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import { modelNameSchema } from '@/domain/formInputs';
import { useModelAction } from '@/hooks/useModelAction';
import { describeError } from '@/services/errorMessages';
import type { LibraryModel } from '@/services/library';

export function RenameDialog({ model, onClose }: { model: LibraryModel; onClose: () => void }) {
  const [text, setText] = useState(model.name);
  const [error, setError] = useState<string | null>(null);
  const renaming = useModelAction(model);

  function saveName(): void {
    const name = modelNameSchema.safeParse(text);
    if (!name.success) {
      setError(name.error.issues[0].message);
    } else if (name.data === model.name) {
      onClose();
    } else {
      setError(null);
      renaming.mutate(
        { type: 'rename', name: name.data },
        { onSuccess: onClose, onError: requestError => setError(describeError(requestError)) },
      );
    }
  }

  return (
    <Dialog
      visible
      title="Rename model"
      dismissible={text === model.name}
      actions={[{ label: 'Save', loading: renaming.isPending, onPress: saveName }]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveName}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}

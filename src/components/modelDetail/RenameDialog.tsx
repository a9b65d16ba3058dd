import { useState } from 'react';
import { NameDialog } from '@/components/common/NameDialog';
import { modelNameSchema } from '@/domain/formInputs';
import { useModelAction } from '@/hooks/useModelAction';
import { describeError } from '@/services/errorMessages';
import type { LibraryModel } from '@/services/library';

export function RenameDialog({ model, onClose }: { model: LibraryModel; onClose: () => void }) {
  const [text, setText] = useState(model.name);
  const renaming = useModelAction(model);

  function saveName(name: string): void {
    if (name === model.name) {
      onClose();
    } else {
      renaming.mutate({ type: 'rename', name }, { onSuccess: onClose });
    }
  }

  return (
    <NameDialog
      title="Rename model"
      initialName={model.name}
      text={text}
      onChangeText={setText}
      schema={modelNameSchema}
      onSave={saveName}
      isSaving={renaming.isPending}
      saveError={renaming.error && describeError(renaming.error)}
      onClose={onClose}
    />
  );
}

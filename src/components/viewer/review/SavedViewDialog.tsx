import { useState } from 'react';
import type { ButtonProps } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import { viewNameSchema } from '@/domain/review/savedViews';

interface SavedViewDialogProps {
  title: string;
  initialName: string;
  hasFailed: boolean;
  onSave: (name: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function SavedViewDialog({ title, initialName, hasFailed, onSave, onDelete, onClose }: SavedViewDialogProps) {
  const [text, setText] = useState(initialName);
  const [nameError, setNameError] = useState<string | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const error = hasFailed ? "This change couldn't be saved. Free some space or delete a view, then try again." : null;

  function saveName(): void {
    const name = viewNameSchema.safeParse(text);
    setNameError(name.error?.issues[0].message ?? null);
    if (name.success) {
      onSave(name.data);
    }
  }

  if (isConfirmingDelete && onDelete) {
    return (
      <Dialog
        visible
        title="Delete this view?"
        message={`“${initialName}” will be removed from this device.`}
        error={error}
        actions={[{ label: 'Delete view', variant: 'danger', onPress: onDelete }]}
        onClose={() => setIsConfirmingDelete(false)}
      />
    );
  }
  const deleteAction: ButtonProps = { label: 'Delete', variant: 'danger', onPress: () => setIsConfirmingDelete(true) };
  return (
    <Dialog
      visible
      title={title}
      error={error}
      dismissible={text === initialName}
      actions={[{ label: 'Save', onPress: saveName }, ...(onDelete ? [deleteAction] : [])]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={nameError}
        onChangeText={setText}
        onSubmitEditing={saveName}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}

import { useState } from 'react';
import type { ButtonProps } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { NameDialog } from '@/components/common/NameDialog';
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
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const error = hasFailed ? "This change couldn't be saved. Free some space or delete a view, then try again." : null;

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
    <NameDialog
      title={title}
      initialName={initialName}
      text={text}
      onChangeText={setText}
      schema={viewNameSchema}
      onSave={onSave}
      saveError={error}
      otherActions={onDelete && [deleteAction]}
      onClose={onClose}
    />
  );
}

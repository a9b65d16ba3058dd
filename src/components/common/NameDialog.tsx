import { useState } from 'react';
import type { ZodType } from 'zod';
import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  initialName: string;
  /** The content of the field. The caller holds it, so that it outlasts a dialog shown in place of this one. */
  text: string;
  onChangeText: (text: string) => void;
  schema: ZodType<string>;
  /** Called only with a name that `schema` accepts. */
  onSave: (name: string) => void;
  isSaving?: boolean;
  saveError: string | null;
  /** Buttons below Save. */
  otherActions?: ButtonProps[];
  onClose: () => void;
}

/** Edits and validates a name. Shown while mounted. */
export function NameDialog(props: NameDialogProps) {
  const { title, initialName, text, onChangeText, schema, onSave, isSaving, saveError, otherActions, onClose } = props;
  const [nameError, setNameError] = useState<string | null>(null);

  function submitName(): void {
    const name = schema.safeParse(text);
    setNameError(name.error?.issues[0].message ?? null);
    if (name.success) {
      onSave(name.data);
    }
  }

  return (
    <Dialog
      visible
      title={title}
      error={saveError}
      dismissible={text === initialName}
      actions={[{ label: 'Save', loading: isSaving, onPress: submitName }, ...(otherActions ?? [])]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={nameError}
        onChangeText={onChangeText}
        onSubmitEditing={submitName}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}

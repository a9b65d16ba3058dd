import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { deleteAccountAndData } from '@/services/account';
import { describeError } from '@/services/errorMessages';

export function DeleteAccountButton() {
  const session = useSession();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccountAndData(session),
    onSuccess: () => showToast('Your account and data were deleted', 'success'),
  });

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label="Delete my account and data"
        icon={Trash2}
        variant="danger"
        disabled={!isOnline}
        onPress={openDialog}
      />
      <Dialog
        visible={isConfirming}
        title="Delete your account?"
        message="All of your models, credits and history will be removed from the cloud and from this device. This can't be undone."
        error={deletion.error && describeError(deletion.error)}
        actions={[
          {
            label: 'Delete everything',
            variant: 'danger',
            loading: deletion.isPending,
            onPress: () => deletion.mutate(),
          },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useSession } from '@/contexts/SessionContext';
import { signOut } from '@/services/account';
import { describeError } from '@/services/errorMessages';
import type { LibraryModel } from '@/services/library';
import { NoCloudCopyWarning } from './RemoveModelsDialog';

export function SignOutButton({ offlineModels }: { offlineModels: LibraryModel[] }) {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (removeModels: boolean) => signOut(session, { removeModels }),
  });
  const hasModels = offlineModels.length > 0;

  const actions: ButtonProps[] = [
    {
      label: hasModels ? 'Sign out and keep models' : 'Sign out now',
      loading: isPending,
      onPress: () => mutate(false),
    },
  ];
  if (hasModels) {
    actions.push({
      label: 'Sign out and remove them',
      variant: 'danger',
      loading: isPending,
      onPress: () => mutate(true),
    });
  }

  return (
    <>
      <Button label="Sign out" icon={LogOut} variant="outline" onPress={() => setIsConfirming(true)} />
      <Dialog
        visible={isConfirming}
        title="Sign out?"
        message={
          hasModels
            ? 'If you keep your offline models, anyone using this device can open them from the sign-in screen.'
            : 'Your models stay in the cloud for the next time you sign in.'
        }
        error={error && describeError(error)}
        actions={actions}
        onClose={() => setIsConfirming(false)}
      >
        <NoCloudCopyWarning sharedCount={offlineModels.filter(model => model.origin === 'shared').length} />
      </Dialog>
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '@/components/common/Banner';
import type { ButtonProps } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { describeError } from '@/services/errorMessages';
import { sumStoredBytes, type LibraryModel } from '@/services/library';
import { removeCachedPackages, removeFromDevice } from '@/services/offlineCopies';
import { formatBytes, formatCount } from '@/utils/format';

export function NoCloudCopyWarning({ sharedCount }: { sharedCount: number }) {
  if (sharedCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={`${formatCount(sharedCount, 'shared model')} ${sharedCount === 1 ? 'has' : 'have'} no cloud copy`}
      message="Once removed, a shared model opens again only from the original file."
    />
  );
}

/** Confirms the removal of `models` from this device. Shown while mounted. */
export function RemoveModelsDialog({ models, onClose }: { models: LibraryModel[]; onClose: () => void }) {
  const { platform, userId } = useSession();
  const showToast = useToast();
  const downloads = models.filter(model => model.origin === 'upload');
  const sharedCount = models.length - downloads.length;
  const cloudNotice = downloads.length > 0 ? ' Your uploads stay in the cloud, and you can download them again.' : '';

  const removal = useMutation({
    async mutationFn(removedModels: LibraryModel[]) {
      for (const model of removedModels) {
        await removeFromDevice(platform.files, model);
      }
      await removeCachedPackages(platform.files, userId);
    },
    onSuccess(_result, removedModels) {
      showToast(`${formatBytes(sumStoredBytes(removedModels))} freed`, 'success');
      onClose();
    },
  });

  const loading = removal.isPending;
  const actions: ButtonProps[] = [
    {
      label: models.length === 1 ? 'Remove' : 'Remove all',
      variant: 'danger',
      loading,
      onPress: () => removal.mutate(models),
    },
  ];
  if (sharedCount > 0 && downloads.length > 0) {
    actions.unshift({ label: 'Remove downloads only', loading, onPress: () => removal.mutate(downloads) });
  }

  return (
    <Dialog
      visible
      title={`Remove ${models.length === 1 ? `“${models[0].name}”` : formatCount(models.length, 'model')} from this device?`}
      message={`This frees ${formatBytes(sumStoredBytes(models))}.${cloudNotice}`}
      error={removal.error && describeError(removal.error)}
      actions={actions}
      onClose={onClose}
    >
      <NoCloudCopyWarning sharedCount={sharedCount} />
    </Dialog>
  );
}

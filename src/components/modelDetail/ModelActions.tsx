import { useMutation } from '@tanstack/react-query';
import Box from 'lucide-react-native/icons/box';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoveModelsDialog } from '@/components/account/RemoveModelsDialog';
import { Button, type ButtonProps } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useModelProgress } from '@/hooks/useModelProgress';
import { useShareModel } from '@/hooks/useShareModel';
import { downloadForOffline } from '@/services/download';
import type { LibraryModel } from '@/services/library';
import { abortDownload } from '@/store/transferStore';
import { spacing } from '@/theme';
import type { Model } from '@/api/types';

export function ModelActions({ model, onOpenViewer }: { model: LibraryModel; onOpenViewer: () => void }) {
  const session = useSession();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const progress = useModelProgress(model);
  const { startShare, isSharing } = useShareModel(model);
  const [isRemoving, setIsRemoving] = useState(false);
  const download = useMutation({
    mutationFn: (remote: Model) => downloadForOffline(session, remote),
    onSuccess: () => showToast('Available offline', 'success'),
    onError: useErrorToast(),
  });

  const isReady = model.status === 'ready';
  const isAvailable = isReady && (isOnline || model.offline);
  const openAction: ButtonProps = {
    label: 'Open viewer',
    icon: Box,
    variant: 'primary',
    disabled: !isAvailable,
    onPress: onOpenViewer,
  };

  function getDownloadAction(): ButtonProps | null {
    const { remote } = model;
    if (!isReady || model.origin === 'shared') {
      return null;
    }
    if (model.offline || !remote) {
      return { label: 'Remove download', icon: CircleMinus, onPress: () => setIsRemoving(true) };
    }
    if (progress) {
      return { label: 'Cancel download', icon: X, onPress: () => abortDownload(model.id) };
    }
    return {
      label: 'Download for offline',
      icon: CircleArrowDown,
      disabled: !isOnline,
      loading: download.isPending,
      onPress: () => download.mutate(remote),
    };
  }

  const downloadAction = getDownloadAction();
  return (
    <View style={styles.actions}>
      {downloadAction && <Button {...openAction} />}
      <View style={styles.row}>
        <Button variant="secondary" {...(downloadAction ?? openAction)} style={styles.wideButton} />
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          disabled={!isAvailable}
          loading={isSharing}
          onPress={startShare}
          style={styles.narrowButton}
        />
      </View>
      {isReady && progress && <ProgressBar {...progress} />}
      {isRemoving && <RemoveModelsDialog models={[model]} onClose={() => setIsRemoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wideButton: { flexGrow: 2, maxWidth: '100%' },
  narrowButton: { flexGrow: 1 },
});

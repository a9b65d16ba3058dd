import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useModelProgress } from '@/hooks/useModelProgress';
import { isJobActive, type LibraryModel } from '@/services/library';
import { restartUpload, resumeUpload } from '@/services/upload';
import { useTransferStore } from '@/store/transferStore';

function MessageCard({ title, message, children }: { title: string; message: string; children: ReactNode }) {
  return (
    <Card>
      <Text role="heading" font="semibold">
        {title}
      </Text>
      <Text variant="footnote" color="textMuted">
        {message}
      </Text>
      {children}
    </Card>
  );
}

function StoppedUploadCard({ model }: { model: LibraryModel }) {
  const session = useSession();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const hasFile = useTransferStore(state => state.uploads[model.id] !== undefined);
  const fileName = model.remote?.fileName;

  const picking = useMutation({
    async mutationFn() {
      const file = await session.platform.picker.pickFile();
      if (file && file.name === fileName && file.sizeBytes === model.sourceSizeBytes) {
        restartUpload(session, model.id, file);
      } else if (file) {
        showToast(`That isn't the same file. Choose ${fileName}.`, 'danger');
        await session.platform.picker.releaseFile(file);
      }
    },
    onError: useErrorToast(),
  });

  return hasFile ? (
    <MessageCard title="Upload interrupted" message="The file didn't finish sending. Retrying costs no extra credits.">
      <Button
        label="Retry upload"
        icon={RotateCw}
        disabled={!isOnline}
        onPress={() => resumeUpload(session, model.id)}
      />
    </MessageCard>
  ) : (
    <MessageCard
      title="Upload not finished"
      message={`This device isn't sending the file. Choose ${fileName} again to finish at no extra cost.`}
    >
      <Button label="Choose file" disabled={!isOnline} loading={picking.isPending} onPress={() => picking.mutate()} />
    </MessageCard>
  );
}

/** What is happening to a model between the confirmation of its upload and the end of its job. */
export function ProgressCard({ model }: { model: LibraryModel }) {
  const progress = useModelProgress(model);
  const progressBar = progress && <ProgressBar {...progress} />;

  if (isJobActive(model.status)) {
    return (
      <MessageCard
        title={model.status === 'queued' ? 'Waiting to start' : 'Preparing your model'}
        message="You can leave the app. We'll email you when it's done."
      >
        {progressBar}
      </MessageCard>
    );
  }
  if (model.status !== 'uploading') {
    return null;
  }
  return progress ? (
    <MessageCard title="Sending your file" message="Keep Cutaway open until the upload finishes.">
      {progressBar}
    </MessageCard>
  ) : (
    <StoppedUploadCard model={model} />
  );
}

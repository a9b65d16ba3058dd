import { StoredPackageViewer } from '@/components/library/StoredPackageViewer';
import { ViewerError } from '@/components/viewer/ViewerError';
import { ViewerLoading } from '@/components/viewer/ViewerLoading';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteModel } from '@/hooks/useLibrary';
import { useModelProgress } from '@/hooks/useModelProgress';
import { usePackageDirectory } from '@/hooks/usePackageDirectory';
import { useShareModel } from '@/hooks/useShareModel';
import { useThumbnail } from '@/hooks/useThumbnail';
import type { ScreenProps } from '@/navigation/types';
import { describeError } from '@/services/errorMessages';
import type { LibraryModel } from '@/services/library';

function LibraryModelViewer({ model, onBack }: { model: LibraryModel; onBack: () => void }) {
  const directory = usePackageDirectory(model);
  const thumbnail = useThumbnail(model);
  const progress = useModelProgress(model);
  const isOnline = useIsOnline();
  const { startShare } = useShareModel(model);
  const headerProps = { title: model.name, sourceFormat: model.sourceFormat, onBack };

  if (directory.data) {
    return <StoredPackageViewer model={model} directory={directory.data} onBack={onBack} onShare={startShare} />;
  }
  if (directory.error) {
    return (
      <ViewerError
        {...headerProps}
        heading={isOnline ? "Couldn't download this model" : 'Needs connection'}
        message={isOnline ? describeError(directory.error) : "This model isn't on this device. Connect to open it."}
        onRetry={() => directory.refetch()}
      />
    );
  }
  return (
    <ViewerLoading
      {...headerProps}
      thumbnail={thumbnail}
      label={progress?.label ?? 'Opening'}
      progress={progress && progress.percent / 100}
    />
  );
}

export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>) {
  const model = useRouteModel(route.params.modelId);
  return model ? <LibraryModelViewer key={model.id} model={model} onBack={navigation.goBack} /> : null;
}

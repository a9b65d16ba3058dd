import { useEffect, useMemo } from 'react';
import { PackageViewer } from '@/components/viewer/PackageViewer';
import { usePlatform } from '@/contexts/PlatformContext';
import type { StoragePath } from '@/platform/types';
import type { LibraryModel } from '@/services/library';
import { createPackageSource } from '@/services/packageFiles';
import { shareSnapshot } from '@/services/share';

interface StoredPackageViewerProps {
  model: LibraryModel;
  directory: StoragePath;
  onBack: () => void;
  onShare?: () => void;
}

/** Opens the extracted package in `directory`, and keeps the screen on meanwhile. */
export function StoredPackageViewer({ model, directory, onBack, onShare }: StoredPackageViewerProps) {
  const platform = usePlatform();
  const source = useMemo(() => createPackageSource(platform.files, directory), [platform, directory]);

  useEffect(() => platform.acquireWakeLock(), [platform]);

  return (
    <PackageViewer
      modelId={model.id}
      title={model.name}
      sourceFormat={model.sourceFormat}
      sourceSizeBytes={model.sourceSizeBytes}
      source={source}
      onBack={onBack}
      onShare={onShare}
      onShareSnapshot={view => shareSnapshot(platform, model, view)}
    />
  );
}

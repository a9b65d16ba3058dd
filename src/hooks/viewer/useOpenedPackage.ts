import { useEffect, useState } from 'react';
import { type Manifest, MANIFEST_ENTRY, parseManifest, THUMBNAIL_ENTRY } from '@/domain/manifest';
import type { PackageSource } from '@/domain/packageSource';
import type { ViewerState } from '@/domain/viewer/viewerState';
import { loadViewerState } from '@/store/viewerStateStore';

export interface OpenedPackage {
  manifest: Manifest;
  /** As it was stored when the package was opened. */
  viewerState: ViewerState;
}

/** Reads what every viewer needs. Both results are null until they are known. onError must be stable. */
export function useOpenedPackage(modelId: string, source: PackageSource, onError: (error: unknown) => void) {
  const [opened, setOpened] = useState<OpenedPackage | null>(null);
  const [thumbnail, setThumbnail] = useState<{ uri: string } | null>(null);

  useEffect(() => {
    source.getUri(THUMBNAIL_ENTRY).then(
      uri => setThumbnail({ uri }),
      () => setThumbnail(null),
    );
    Promise.all([source.readText(MANIFEST_ENTRY), loadViewerState(modelId)])
      .then(([manifestText, viewerState]) => setOpened({ manifest: parseManifest(manifestText), viewerState }))
      .catch(onError);
  }, [modelId, source, onError]);

  return { opened, thumbnail };
}

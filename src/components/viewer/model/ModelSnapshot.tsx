import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';
import type { UnitSystem } from '@/domain/review/measurementText';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useViewerSession } from '@/hooks/viewer/useViewerSession';
import { MeasureOverlay } from '../review/MeasureOverlay';
import { SnapshotPreview } from '../review/SnapshotPreview';
import type { PackageViewerProps } from '../types';

/** After the camera has moved, as on rotating the device, the picture is captured again once it has been refined. */
const RECAPTURE_DELAY_MS = 600;

interface ModelSnapshotProps extends Pick<PackageViewerProps, 'title' | 'onShareSnapshot'> {
  unitSystem: UnitSystem;
  onClose: () => void;
}

/** A capture of the view hierarchy would draw Android's GL view over the measurements, so this uses an image of it. */
export function ModelSnapshot({ unitSystem, ...previewProps }: ModelSnapshotProps) {
  const { viewport, measureSession } = useViewerSession();
  const showError = useErrorToast();
  const [uri, setUri] = useState<string | null>(null);
  const handleError = useEffectEvent((error: unknown) => {
    showError(error);
    previewProps.onClose();
  });

  useEffect(() => {
    const capturePicture = () => void viewport.capturePicture().then(setUri, handleError);
    let timeout = setTimeout(capturePicture, 0);
    const unsubscribe = viewport.subscribeToCamera(() => {
      clearTimeout(timeout);
      timeout = setTimeout(capturePicture, RECAPTURE_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [viewport]);

  const { screen, stage } = viewport.rig.camera;
  return (
    uri !== null && (
      <SnapshotPreview {...previewProps} screen={screen} stage={stage}>
        <Image source={{ uri }} fadeDuration={0} style={screen} />
        <MeasureOverlay session={measureSession} unitSystem={unitSystem} />
      </SnapshotPreview>
    )
  );
}

import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { InvalidPackageError } from '@/domain/manifest';
import { ModelTooLargeError } from '@/domain/viewer/levelOfDetail';
import { useOpenedPackage } from '@/hooks/viewer/useOpenedPackage';
import { INVALID_PACKAGE_MESSAGE } from '@/services/errorMessages';
import { DocumentViewer } from './document/DocumentViewer';
import { DrawingViewer } from './drawing/DrawingViewer';
import { ModelViewer } from './model/ModelViewer';
import type { PackageViewerProps } from './types';
import { ViewerError } from './ViewerError';
import { ViewerLoading } from './ViewerLoading';

/** Fills the screen with the viewer that the package's manifest calls for, or with the reason why it cannot open. */
export function PackageViewer(props: PackageViewerProps) {
  return (
    <ErrorBoundary
      key={props.modelId}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <ViewerError {...props} {...describeFailure(error, () => resetErrorBoundary())} />
      )}
    >
      <PackageContent {...props} />
    </ErrorBoundary>
  );
}

function PackageContent(props: PackageViewerProps) {
  const { showBoundary } = useErrorBoundary();
  const { opened, thumbnail } = useOpenedPackage(props.modelId, props.source, showBoundary);
  if (!opened) {
    return <ViewerLoading {...props} thumbnail={thumbnail} label="Opening" progress={null} />;
  }
  const sourceFormat = props.sourceFormat ?? opened.manifest.sourceFormat ?? null;
  const contentProps = { ...props, ...opened, sourceFormat, thumbnail };
  if (opened.manifest.dimension === '3d') {
    return <ModelViewer {...contentProps} />;
  }
  const { documentPath } = opened.manifest;
  return documentPath ? (
    <DocumentViewer {...contentProps} documentPath={documentPath} />
  ) : (
    <DrawingViewer {...contentProps} />
  );
}

function describeFailure(error: unknown, onRetry: () => void) {
  if (error instanceof InvalidPackageError) {
    return {
      heading: INVALID_PACKAGE_MESSAGE,
      message: 'It is damaged, or needs a newer version of Cutaway. Download it again, or ask for a new copy.',
    };
  }
  if (error instanceof ModelTooLargeError) {
    return {
      heading: 'Too large for this device',
      message:
        "Even at its lowest detail, this model doesn't fit in memory. Try a device with more, or upload a part of it.",
    };
  }
  return { heading: "This model couldn't be shown", message: 'Something went wrong while it was loading.', onRetry };
}

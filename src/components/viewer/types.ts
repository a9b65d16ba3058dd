import type { ImageSourcePropType, View } from 'react-native';
import type { PackageSource } from '@/domain/packageSource';
import type { OpenedPackage } from '@/hooks/viewer/useOpenedPackage';

/** What the header of every viewer screen shows. */
export interface ViewerHeaderProps {
  title: string;
  /** A lower-case extension, or null where it is unknown. */
  sourceFormat: string | null;
  onBack: () => void;
}

export interface PackageViewerProps extends ViewerHeaderProps {
  /** The key of the stored viewer state. */
  modelId: string;
  sourceSizeBytes: number | null;
  /** Its identity must be stable. */
  source: PackageSource;
  onShare?: () => void;
  /** Shares a picture of a mounted view. */
  onShareSnapshot: (view: View) => Promise<void>;
}

/** The props of the viewer for one kind of package. */
export interface ContentViewerProps extends PackageViewerProps, OpenedPackage {
  thumbnail: ImageSourcePropType | null;
}

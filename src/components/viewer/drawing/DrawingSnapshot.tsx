import { View } from 'react-native';
import { useStore } from 'zustand';
import type { SheetPalette } from '@/domain/drawing/sheetStyle';
import type { Size } from '@/domain/viewer/camera';
import type { SheetMeasuring } from '@/hooks/review/useSheetMeasuring';
import { MeasureOverlay } from '../review/MeasureOverlay';
import { SnapshotPreview } from '../review/SnapshotPreview';
import type { PackageViewerProps } from '../types';
import { SheetPicture } from './SheetPicture';

interface DrawingSnapshotProps extends Pick<PackageViewerProps, 'title' | 'onShareSnapshot'> {
  measuring: SheetMeasuring;
  screen: Size;
  palette: SheetPalette;
  onClose: () => void;
}

export function DrawingSnapshot({ measuring, screen, palette, ...previewProps }: DrawingSnapshotProps) {
  const { target, session, unitSystem } = measuring;
  const { sheetIndex, camera, stage, tiles, hiddenLayerIndices } = useStore(target.store);
  return (
    <SnapshotPreview {...previewProps} screen={screen} stage={stage}>
      <View style={{ backgroundColor: palette.background }}>
        <SheetPicture
          sheet={target.sheets[sheetIndex]}
          frame={{ camera, tiles, anchor: camera }}
          palette={palette}
          hiddenLayerIndices={hiddenLayerIndices}
          {...screen}
        />
      </View>
      <MeasureOverlay session={session} unitSystem={unitSystem} />
    </SnapshotPreview>
  );
}

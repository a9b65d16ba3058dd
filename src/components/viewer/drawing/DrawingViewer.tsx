import Expand from 'lucide-react-native/icons/expand';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Maximize from 'lucide-react-native/icons/maximize';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DrawingSheet, isDrawingSheet } from '@/domain/drawing/sheet';
import { TileCache } from '@/domain/drawing/TileCache';
import type { Rectangle, Size } from '@/domain/viewer/camera';
import { usePanelSelection } from '@/hooks/viewer/usePanelSelection';
import { useStoredViewerState } from '@/hooks/viewer/useStoredViewerState';
import { useTheme } from '@/theme';
import { sheetPalettes } from '@/theme/viewerTokens';
import { SheetListPanel } from '../chrome/SheetListPanel';
import { StatusChip } from '../chrome/StatusChip';
import { ViewerHeader } from '../chrome/ViewerHeader';
import { ViewerLayout } from '../chrome/ViewerLayout';
import { ViewerMenu } from '../chrome/ViewerMenu';
import { ViewerToolbar } from '../chrome/ViewerToolbar';
import type { ContentViewerProps } from '../types';
import { DrawingInfoPanel } from './DrawingInfoPanel';
import { LayerPanel } from './LayerPanel';
import { SheetCanvas, type SheetCanvasHandle } from './SheetCanvas';

/** The viewer of DWG, DXF and DGN sheets. */
export function DrawingViewer(props: ContentViewerProps) {
  const { modelId, manifest, viewerState, source, title, sourceFormat, sourceSizeBytes, onBack, onShare } = props;
  const { layers } = manifest;
  const palette = sheetPalettes[useTheme().scheme];
  const [state, updateState] = useStoredViewerState(modelId, viewerState);
  const { openPanel, closePanel, getToggle } = usePanelSelection<'sheets' | 'layers' | 'info'>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [layout, setLayout] = useState<{ screen: Size; stage: Rectangle } | null>(null);
  const canvasRef = useRef<SheetCanvasHandle>(null);
  const cache = useMemo(() => new TileCache(source), [source]);

  const sheets = manifest.sheets.filter(isDrawingSheet);
  const sheetIndex = Math.min(state.sheetIndex, sheets.length - 1);
  const sheet = sheets[sheetIndex];
  const hiddenLayerIndices = useMemo(
    () => new Set(state.hiddenLayerIndices ?? [...layers.keys()].filter(index => !layers[index].visible)),
    [state.hiddenLayerIndices, layers],
  );
  const setHiddenLayers = (indices: number[] | null) => updateState({ hiddenLayerIndices: indices });

  const toolbarItems = [
    { label: 'Fit', icon: Maximize, onPress: () => canvasRef.current?.fitTo(sheet.fitBounds) },
    ...(sheets.length > 1 ? [{ label: 'Sheets', icon: Files, ...getToggle('sheets') }] : []),
    { label: 'Layers', icon: Layers, ...getToggle('layers') },
    { label: 'Info', icon: Info, ...getToggle('info') },
  ];
  const menuSections = [
    [
      { label: 'Fit everything', icon: Expand, onPress: () => canvasRef.current?.fitTo(sheet.bounds) },
      { label: 'Reset layers', icon: RotateCcw, onPress: () => setHiddenLayers(null) },
    ],
    onShare ? [{ label: 'Share', icon: Share, onPress: onShare }] : [],
  ];
  const panels = {
    sheets: (
      <SheetListPanel
        title="Sheets"
        rows={sheets.map(describeSheet)}
        selectedIndex={sheetIndex}
        onSelect={index => updateState({ sheetIndex: index })}
        onClose={closePanel}
      />
    ),
    layers: (
      <LayerPanel
        layers={layers}
        hiddenIndices={hiddenLayerIndices}
        palette={palette}
        onChange={setHiddenLayers}
        onClose={closePanel}
      />
    ),
    info: (
      <DrawingInfoPanel
        manifest={manifest}
        sheet={sheet}
        sourceFormat={sourceFormat}
        sourceSizeBytes={sourceSizeBytes}
        unitOverride={state.unitOverride}
        onUnitChange={unitOverride => updateState({ unitOverride })}
        onClose={closePanel}
      />
    ),
  };

  return (
    <View style={[styles.container, { backgroundColor: palette.background }]}>
      <ViewerLayout
        canvas={
          layout && (
            <SheetCanvas
              key={sheetIndex}
              ref={canvasRef}
              sheet={sheet}
              cache={cache}
              palette={palette}
              hiddenLayerIndices={hiddenLayerIndices}
              {...layout}
            />
          )
        }
        header={
          <ViewerHeader title={title} sourceFormat={sourceFormat} onBack={onBack} onMore={() => setIsMenuOpen(true)} />
        }
        toolbar={<ViewerToolbar items={toolbarItems} />}
        indicators={
          hiddenLayerIndices.size > 0 && (
            <StatusChip icon={EyeOff} label={`${hiddenLayerIndices.size} hidden`} onClear={() => setHiddenLayers([])} />
          )
        }
        panel={openPanel && panels[openPanel]}
        onLayout={(screen, stage) => setLayout({ screen, stage })}
      />
      {isMenuOpen && <ViewerMenu sections={menuSections} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

function describeSheet({ name, kind }: DrawingSheet) {
  return kind === 'model'
    ? { name, icon: PencilRuler, detail: 'Full size' }
    : { name, icon: FileText, detail: 'Layout' };
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

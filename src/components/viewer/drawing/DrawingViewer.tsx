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
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DrawingSheet, isDrawingSheet } from '@/domain/drawing/sheet';
import { TileCache } from '@/domain/drawing/TileCache';
import type { SheetView } from '@/domain/review/savedViews';
import { captureSheetRegion, getRegionBounds } from '@/domain/review/sheetView';
import type { Rectangle, Size } from '@/domain/viewer/camera';
import { useSheetMeasuring } from '@/hooks/review/useSheetMeasuring';
import { usePanelSelection } from '@/hooks/viewer/usePanelSelection';
import { useStoredViewerState } from '@/hooks/viewer/useStoredViewerState';
import { spacing, useTheme } from '@/theme';
import { sheetPalettes } from '@/theme/viewerTokens';
import { SheetListPanel } from '../chrome/SheetListPanel';
import { StatusChip } from '../chrome/StatusChip';
import { ViewerHeader } from '../chrome/ViewerHeader';
import { ViewerLayout } from '../chrome/ViewerLayout';
import { ViewerMenu } from '../chrome/ViewerMenu';
import { ViewerToolbar } from '../chrome/ViewerToolbar';
import { MeasureCard } from '../review/MeasureCard';
import { MeasurementChip } from '../review/MeasurementChip';
import { listReviewItems } from '../review/reviewMenuItems';
import { SavedViewsCard } from '../review/SavedViewsCard';
import type { ContentViewerProps } from '../types';
import { DrawingInfoPanel } from './DrawingInfoPanel';
import { DrawingSnapshot } from './DrawingSnapshot';
import { LayerPanel } from './LayerPanel';
import { SheetCanvas, type SheetCanvasHandle } from './SheetCanvas';
import { SheetScaleRow } from './SheetScaleRow';

type DrawingTool = 'sheets' | 'layers' | 'info' | 'measure' | 'views';

/** The viewer of DWG, DXF and DGN sheets. */
export function DrawingViewer(props: ContentViewerProps) {
  const { modelId, manifest, viewerState, source, title, sourceFormat, sourceSizeBytes, onBack, onShare } = props;
  const { layers } = manifest;
  const palette = sheetPalettes[useTheme().scheme];
  const [state, updateState] = useStoredViewerState(modelId, viewerState);
  const { openPanel, setOpenPanel, closePanel, getToggle } = usePanelSelection<DrawingTool>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSnapshotOpen, setIsSnapshotOpen] = useState(false);
  const [requestedView, setRequestedView] = useState<SheetView | null>(null);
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
  const corrections = {
    unitOverride: state.unitOverride ?? manifest.unitOverride ?? null,
    calibrations: state.calibrations,
  };
  const measuring = useSheetMeasuring(sheets, corrections, updateState);

  // A saved view can be on another sheet, whose canvas exists only after the next render.
  useEffect(() => {
    if (requestedView) {
      canvasRef.current?.fitTo(getRegionBounds(requestedView));
    }
  }, [requestedView]);

  function captureView(): SheetView {
    const { camera, stage } = measuring.target.store.getState();
    return {
      kind: 'sheet',
      sheetIndex,
      hiddenLayerIndices: [...hiddenLayerIndices],
      ...captureSheetRegion(camera, stage),
    };
  }

  function showView(view: SheetView): void {
    updateState({ sheetIndex: view.sheetIndex, hiddenLayerIndices: view.hiddenLayerIndices });
    setRequestedView({ ...view });
  }

  const toolbarItems = [
    { label: 'Fit', icon: Maximize, onPress: () => canvasRef.current?.fitTo(sheet.fitBounds) },
    ...(sheets.length > 1 ? [{ label: 'Sheets', icon: Files, ...getToggle('sheets') }] : []),
    { label: 'Layers', icon: Layers, ...getToggle('layers') },
    { label: 'Info', icon: Info, ...getToggle('info') },
  ];
  const menuSections = [
    listReviewItems(setOpenPanel, () => setIsSnapshotOpen(true)),
    [
      { label: 'Fit everything', icon: Expand, onPress: () => canvasRef.current?.fitTo(sheet.bounds) },
      { label: 'Reset layers', icon: RotateCcw, onPress: () => setHiddenLayers(null) },
    ],
    onShare ? [{ label: 'Share', icon: Share, onPress: onShare }] : [],
  ];
  const cards: Partial<Record<DrawingTool, ReactNode>> = {
    measure: (
      <MeasureCard session={measuring.session} unitSystem={measuring.unitSystem} onClose={closePanel}>
        <SheetScaleRow measuring={measuring} sheetIndex={sheetIndex} />
      </MeasureCard>
    ),
    views: (
      <SavedViewsCard
        modelId={modelId}
        captureView={captureView}
        onShow={view => view.kind === 'sheet' && showView(view)}
        onClose={closePanel}
      />
    ),
  };
  const panels: Partial<Record<DrawingTool, ReactNode>> = {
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
        onUnitChange={unitOverride => measuring.correctUnit({ unitOverride, calibrations: {} })}
        onClose={closePanel}
      />
    ),
  };

  return (
    <View style={[styles.container, { backgroundColor: palette.background }]}>
      <View aria-hidden={isSnapshotOpen} style={styles.container}>
        <ViewerLayout
          canvas={
            layout && (
              <SheetCanvas
                key={sheetIndex}
                ref={canvasRef}
                sheetIndex={sheetIndex}
                measuring={measuring}
                isMeasuring={openPanel === 'measure'}
                cache={cache}
                palette={palette}
                hiddenLayerIndices={hiddenLayerIndices}
                {...layout}
              />
            )
          }
          header={
            <ViewerHeader
              title={title}
              sourceFormat={sourceFormat}
              onBack={onBack}
              onMore={() => setIsMenuOpen(true)}
            />
          }
          toolbar={<ViewerToolbar items={toolbarItems} />}
          indicators={
            <View style={styles.chips}>
              {hiddenLayerIndices.size > 0 && (
                <StatusChip
                  icon={EyeOff}
                  label={`${hiddenLayerIndices.size} hidden`}
                  onClear={() => setHiddenLayers([])}
                />
              )}
              {openPanel !== 'measure' && <MeasurementChip session={measuring.session} />}
            </View>
          }
          card={openPanel && cards[openPanel]}
          panel={openPanel && panels[openPanel]}
          onLayout={(screen, stage) => setLayout({ screen, stage })}
        />
      </View>
      {isSnapshotOpen && layout && (
        <DrawingSnapshot
          {...props}
          measuring={measuring}
          screen={layout.screen}
          palette={palette}
          onClose={() => setIsSnapshotOpen(false)}
        />
      )}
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, pointerEvents: 'box-none' },
});

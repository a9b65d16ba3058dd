import Expand from 'lucide-react-native/icons/expand';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import ListTree from 'lucide-react-native/icons/list-tree';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePlatform } from '@/contexts/PlatformContext';
import { captureModelView } from '@/domain/review/modelView';
import type { Point } from '@/domain/viewer/camera';
import { selectLevels } from '@/domain/viewer/levelOfDetail';
import type { ViewerTool } from '@/domain/viewer/viewerState';
import { useUnitSystem } from '@/hooks/review/useUnitSystem';
import { useBackButton } from '@/hooks/viewer/useBackButton';
import { usePersistedSession } from '@/hooks/viewer/usePersistedSession';
import { ViewerSessionContext } from '@/hooks/viewer/useViewerSession';
import { ViewerHeader } from '../chrome/ViewerHeader';
import { ViewerLayout } from '../chrome/ViewerLayout';
import { ViewerToolbar } from '../chrome/ViewerToolbar';
import { MagnifierOverlay } from '../review/MagnifierOverlay';
import { MeasureCard } from '../review/MeasureCard';
import { MeasureOverlay } from '../review/MeasureOverlay';
import { SavedViewsCard } from '../review/SavedViewsCard';
import type { ContentViewerProps } from '../types';
import { ViewerLoading } from '../ViewerLoading';
import { AxisTriad } from './AxisTriad';
import { CutCard } from './CutCard';
import { ExplodeCard } from './ExplodeCard';
import { InfoPanel } from './InfoPanel';
import { Joysticks } from './Joysticks';
import { ModelCanvas } from './ModelCanvas';
import { ModelMenu, type OpenMenu } from './ModelMenu';
import { ModelSnapshot } from './ModelSnapshot';
import { ModelStatusChips } from './ModelStatusChips';
import { PropertiesPanel } from './PropertiesPanel';
import { SelectionCard } from './SelectionDetails';
import { TreePanel } from './TreePanel';
import { WalkCard } from './WalkCard';

const TOOLS = [
  { tool: 'explode', label: 'Explode', icon: Expand },
  { tool: 'cut', label: 'Cut', icon: Scissors },
  { tool: 'walk', label: 'Walk/Fly', icon: Footprints },
  { tool: 'tree', label: 'Tree', icon: ListTree },
  { tool: 'info', label: 'Info', icon: Info },
] as const;

/** The 3D viewer. Camera gestures bypass React: they go from the canvas straight to the session's viewport. */
export function ModelViewer(props: ContentViewerProps) {
  const { modelId, manifest, viewerState, source, title, sourceFormat, sourceSizeBytes, onBack, onShare } = props;
  const { totalMemoryBytes, triggerHaptic } = usePlatform();
  const levels = useMemo(() => selectLevels(manifest, totalMemoryBytes), [manifest, totalMemoryBytes]);
  const session = usePersistedSession(modelId, manifest, viewerState);
  const activeTool = useStore(session.store, scene => scene.activeTool);
  const isOrbiting = useStore(session.store, scene => scene.mode === 'orbit');
  const unitSystem = useUnitSystem(useStore(session.store, scene => scene.space).unit);
  const [loadedFraction, setLoadedFraction] = useState<number | null>(0);
  const [menu, setMenu] = useState<OpenMenu | null>(null);
  const [isSnapshotOpen, setIsSnapshotOpen] = useState(false);
  const isLoading = loadedFraction !== null;
  const closeTool = () => activeTool && session.toggleTool(activeTool);

  useBackButton(activeTool !== null && !isLoading, closeTool);

  const openPartMenu = useCallback(
    (point: Point) => {
      const hit = session.viewport.pickSurface(point);
      if (hit) {
        triggerHaptic('impact');
        session.updateState({ selectedIndex: hit.componentIndex });
        setMenu({ kind: 'part', point, hit });
      }
    },
    [session, triggerHaptic],
  );

  const toolbarItems = [
    { label: 'Home', icon: House, onPress: () => session.showStandardView('home') },
    ...TOOLS.map(({ tool, ...item }) => ({
      ...item,
      isActive: tool === activeTool,
      onPress: () => session.toggleTool(tool),
    })),
  ];
  const toolSlots: Record<ViewerTool, { card?: ReactNode; panel?: ReactNode }> = {
    explode: { card: <ExplodeCard /> },
    cut: { card: <CutCard /> },
    walk: { card: <WalkCard onChooseStorey={() => setMenu({ kind: 'storeys' })} /> },
    tree: { panel: <TreePanel /> },
    info: { panel: <InfoPanel sourceFormat={sourceFormat} sourceSizeBytes={sourceSizeBytes} levels={levels} /> },
    measure: { card: <MeasureCard session={session.measureSession} unitSystem={unitSystem} onClose={closeTool} /> },
    properties: { panel: <PropertiesPanel source={source} /> },
    views: {
      card: (
        <SavedViewsCard
          modelId={modelId}
          captureView={() => captureModelView(session.scene, session.viewport.rig.settledCamera)}
          onShow={view => view.kind === 'model' && session.showSavedView(view)}
          onClose={closeTool}
        />
      ),
    },
  };

  return (
    <ViewerSessionContext value={session}>
      <View aria-hidden={isLoading || isSnapshotOpen} style={styles.container}>
        <ViewerLayout
          canvas={
            <>
              <ModelCanvas source={source} levels={levels} onProgress={setLoadedFraction} onLongPress={openPartMenu} />
              <MeasureOverlay session={session.measureSession} unitSystem={unitSystem} />
              <MagnifierOverlay session={session.measureSession} />
            </>
          }
          header={
            <ViewerHeader
              title={title}
              sourceFormat={sourceFormat}
              onBack={onBack}
              onMore={() => setMenu({ kind: 'more' })}
            />
          }
          toolbar={<ViewerToolbar items={toolbarItems} />}
          indicators={
            <>
              <ModelStatusChips isDetailReduced={levels.isReduced} />
              <AxisTriad onPress={() => setMenu({ kind: 'views' })} />
            </>
          }
          controls={
            <>
              {!isOrbiting && <Joysticks />}
              {activeTool === null && menu === null && <SelectionCard />}
            </>
          }
          {...(activeTool && toolSlots[activeTool])}
          cardOverlapsStage={!isOrbiting}
          onLayout={(screen, stage) => session.viewport.rig.setLayout(screen, stage)}
        />
        {menu && (
          <ModelMenu
            menu={menu}
            onShare={onShare}
            onSnapshot={() => setIsSnapshotOpen(true)}
            onClose={() => setMenu(null)}
          />
        )}
      </View>
      {isSnapshotOpen && <ModelSnapshot {...props} unitSystem={unitSystem} onClose={() => setIsSnapshotOpen(false)} />}
      {isLoading && <ViewerLoading {...props} label="Loading model" progress={loadedFraction} />}
    </ViewerSessionContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

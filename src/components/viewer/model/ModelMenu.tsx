import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Box from 'lucide-react-native/icons/box';
import Cone from 'lucide-react-native/icons/cone';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Focus from 'lucide-react-native/icons/focus';
import Footprints from 'lucide-react-native/icons/footprints';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PanelRight from 'lucide-react-native/icons/panel-right';
import PanelTop from 'lucide-react-native/icons/panel-top';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { getCenter, type Point } from '@/domain/viewer/camera';
import type { ViewerTool } from '@/domain/viewer/viewerState';
import type { PickResult } from '@/renderer/PickPass';
import type { ViewerSession } from '@/store/ViewerSession';
import { useViewerSession } from '@/hooks/viewer/useViewerSession';
import { spacing } from '@/theme';
import { type MenuItem, ViewerMenu } from '../chrome/ViewerMenu';
import { listReviewItems } from '../review/reviewMenuItems';

export type OpenMenu = { kind: 'more' | 'views' | 'storeys' } | { kind: 'part'; point: Point; hit: PickResult };

const VIEWS = [
  { view: 'home', label: 'Isometric', icon: Box },
  { view: 'top', label: 'Top', icon: PanelTop },
  { view: 'bottom', label: 'Bottom', icon: PanelBottom },
  { view: 'front', label: 'Front', icon: Square },
  { view: 'back', label: 'Back', icon: SquareDashed },
  { view: 'left', label: 'Left', icon: PanelLeft },
  { view: 'right', label: 'Right', icon: PanelRight },
] as const;

interface ModelMenuProps {
  menu: OpenMenu;
  onShare?: () => void;
  onSnapshot: () => void;
  onClose: () => void;
}

/** The 3D viewer's pop-up menus. Every item closes its menu, so they read the session without subscribing. */
export function ModelMenu({ menu, onShare, onSnapshot, onClose }: ModelMenuProps) {
  const session = useViewerSession();
  const { stage } = session.viewport.rig.settledCamera;
  const stageCorner = { x: stage.x + stage.width, y: stage.y - spacing.sm };
  switch (menu.kind) {
    case 'more':
      return (
        <ViewerMenu anchor={stageCorner} sections={listMoreSections(session, onSnapshot, onShare)} onClose={onClose} />
      );
    case 'views':
      return <ViewerMenu anchor={stageCorner} sections={listViewSections(session)} onClose={onClose} />;
    case 'storeys':
      return (
        <ViewerMenu
          anchor={getCenter(stage)}
          title="Stand on"
          sections={listStoreySections(session)}
          onClose={onClose}
        />
      );
    case 'part': {
      const { name } = session.scene.tree.components[menu.hit.componentIndex];
      return (
        <ViewerMenu anchor={menu.point} title={name} sections={[listPartItems(session, menu.hit)]} onClose={onClose} />
      );
    }
  }
}

function listMoreSections(session: ViewerSession, onSnapshot: () => void, onShare?: () => void): MenuItem[][] {
  const { xRay, edges } = session.scene;
  const openTool = (activeTool: ViewerTool) => session.updateState({ activeTool });
  return [
    [
      ...listReviewItems(openTool, onSnapshot),
      { label: 'Properties', icon: List, onPress: () => openTool('properties') },
    ],
    [
      { label: 'X-ray', icon: ScanEye, isChecked: xRay, onPress: () => session.updateState({ xRay: !xRay }) },
      { label: 'Edges', icon: Box, isChecked: edges, onPress: () => session.updateState({ edges: !edges }) },
    ],
    listProjectionItems(session),
    onShare ? [{ label: 'Share', icon: Share, onPress: onShare }] : [],
  ];
}

function listViewSections(session: ViewerSession): MenuItem[][] {
  return [
    VIEWS.map(({ view, ...item }) => ({ ...item, onPress: () => session.showStandardView(view) })),
    listProjectionItems(session),
  ];
}

/** Walking and flying always use perspective. */
function listProjectionItems(session: ViewerSession): MenuItem[] {
  const { orthographic, mode } = session.scene;
  const createItem = (label: string, icon: MenuItem['icon'], value: boolean) => ({
    label,
    icon,
    isChecked: orthographic === value,
    onPress: () => session.updateState({ orthographic: value }),
  });
  return mode === 'orbit' ? [createItem('Perspective', Cone, false), createItem('Orthographic', Grid, true)] : [];
}

function listStoreySections(session: ViewerSession): MenuItem[][] {
  const { space, floorElevation } = session.scene;
  const createItem = (label: string, icon: MenuItem['icon'], elevation: number | null) => ({
    label,
    icon,
    isChecked: floorElevation === elevation,
    onPress: () => session.standOnFloor(elevation),
  });
  return [
    space.storeys.map(storey => createItem(storey.name, Layers, storey.elevation)).reverse(),
    [createItem('Lowest point', ArrowDownToLine, null)],
  ];
}

function listPartItems(session: ViewerSession, { componentIndex, position }: PickResult): MenuItem[] {
  return [
    { label: 'Isolate', icon: Focus, onPress: () => session.isolateComponent(componentIndex) },
    { label: 'Hide', icon: EyeOff, onPress: () => session.setComponentHidden(componentIndex, true) },
    { label: 'Walk from here', icon: Footprints, onPress: () => session.walkFrom(position) },
  ];
}

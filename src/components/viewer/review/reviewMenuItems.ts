import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import Ruler from 'lucide-react-native/icons/ruler';
import type { MenuItem } from '../chrome/ViewerMenu';

/** Returns the section that the More menus of the 3D and 2D viewers share. */
export function listReviewItems(openTool: (tool: 'measure' | 'views') => void, onSnapshot: () => void): MenuItem[] {
  return [
    { label: 'Measure', icon: Ruler, onPress: () => openTool('measure') },
    { label: 'Saved views', icon: Bookmark, onPress: () => openTool('views') },
    { label: 'Snapshot', icon: Camera, onPress: onSnapshot },
  ];
}

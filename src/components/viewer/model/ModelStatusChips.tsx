import Expand from 'lucide-react-native/icons/expand';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Plane from 'lucide-react-native/icons/plane';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/format';
import { StatusChip } from '../chrome/StatusChip';
import { MeasurementChip } from '../review/MeasurementChip';

export function ModelStatusChips({ isDetailReduced }: { isDetailReduced: boolean }) {
  const session = useViewerSession();
  const { explode, cutPlanes, visibility, xRay, mode, activeTool } = useScene(scene => scene);
  const [showsDetailNotice, setShowsDetailNotice] = useState(isDetailReduced);
  return (
    <View style={styles.chips}>
      {showsDetailNotice && (
        <StatusChip icon={Gauge} label="Lower detail on this device" onClear={() => setShowsDetailNotice(false)} />
      )}
      {explode > 0 && (
        <StatusChip icon={Expand} label={`Exploded ${explode}%`} onClear={() => session.updateState({ explode: 0 })} />
      )}
      {cutPlanes.length > 0 && (
        <StatusChip
          icon={Scissors}
          label={formatCount(cutPlanes.length, 'cut')}
          onClear={() => session.removeAllPlanes()}
        />
      )}
      {visibility.hiddenLeafCount > 0 && (
        <StatusChip
          icon={EyeOff}
          label={`${visibility.hiddenLeafCount.toLocaleString('en-US')} hidden`}
          onClear={() => session.showAllComponents()}
        />
      )}
      {activeTool !== 'measure' && <MeasurementChip session={session.measureSession} />}
      {xRay && <StatusChip icon={ScanEye} label="X-ray" onClear={() => session.updateState({ xRay: false })} />}
      {mode !== 'orbit' && activeTool !== 'walk' && (
        <StatusChip
          icon={mode === 'walk' ? Footprints : Plane}
          label={mode === 'walk' ? 'Walking' : 'Flying'}
          onClear={() => session.setMode('orbit')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    minWidth: 150,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

import Gauge from 'lucide-react-native/icons/gauge';
import { Vector3 } from 'three';
import { Banner } from '@/components/common/Banner';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { upAxisSchema } from '@/domain/manifest';
import type { LevelSelection } from '@/domain/viewer/levelOfDetail';
import { formatSize } from '@/domain/viewer/units';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { formatCount } from '@/utils/format';
import { FactRow } from '../chrome/FactRow';
import {
  InfoPanelFrame,
  InfoSection,
  type SourceFacts,
  SourceRow,
  UnitCorrection,
  UnitRow,
  WarningsBanner,
} from '../chrome/InfoSections';

const UP_AXIS_OPTIONS = upAxisSchema.options.map(axis => ({
  value: axis,
  label: axis.toUpperCase().replace('-', '−'),
}));

interface InfoPanelProps extends SourceFacts {
  levels: LevelSelection;
}

export function InfoPanel({ sourceFormat, sourceSizeBytes, levels }: InfoPanelProps) {
  const session = useViewerSession();
  const { manifest, tree } = session.scene;
  const space = useScene(scene => scene.space);
  const isUnitAssumed = useScene(scene => manifest.unitAssumed && !scene.unitOverride && !manifest.unitOverride);

  return (
    <InfoPanelFrame onClose={() => session.toggleTool('info')}>
      <InfoSection>
        <FactRow label="Size" value={formatSize(space.bounds.getSize(new Vector3()).toArray(), space.unit)} />
        <UnitRow unit={space.unit} isAssumed={isUnitAssumed} />
        <FactRow label="Components" value={tree.totalLeafCount.toLocaleString('en-US')} />
        <FactRow label="Triangles" value={manifest.triangleCount.toLocaleString('en-US')} />
        <SourceRow sourceFormat={sourceFormat} sourceSizeBytes={sourceSizeBytes} />
      </InfoSection>
      {levels.isReduced && (
        <Banner
          tone="info"
          icon={Gauge}
          title="Shown at lower detail"
          message={`The full model is too large for this device, so ${formatCount(levels.rest.triangleCount, 'triangle')} are drawn.`}
        />
      )}
      <WarningsBanner warnings={manifest.warnings} />
      <UnitCorrection unit={space.unit} onChange={unitOverride => session.updateState({ unitOverride })} />
      <InfoSection title="Correct the up axis">
        <SegmentedControl
          label="Up axis"
          options={UP_AXIS_OPTIONS}
          value={space.upAxis}
          onChange={upAxis => session.setUpAxis(upAxis)}
        />
      </InfoSection>
    </InfoPanelFrame>
  );
}

import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Vector3 } from 'three';
import { Banner } from '@/components/common/Banner';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { lengthUnitSchema, upAxisSchema } from '@/domain/manifest';
import type { LevelSelection } from '@/domain/viewer/levelOfDetail';
import { formatSize } from '@/domain/viewer/units';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { spacing } from '@/theme';
import { formatBytes, formatCount, formatSourceFormat } from '@/utils/format';
import { FactRow } from '../chrome/FactRow';
import { ToolSegments } from '../chrome/ToolSegments';
import { ViewerPanel } from '../chrome/ViewerPanel';

const UNIT_OPTIONS = lengthUnitSchema.options.map(unit => ({ value: unit, label: unit }));
const UP_AXIS_OPTIONS = upAxisSchema.options.map(axis => ({
  value: axis,
  label: axis.toUpperCase().replace('-', '−'),
}));
const UNIT_NAMES = { mm: 'Millimetres', cm: 'Centimetres', m: 'Metres', in: 'Inches', ft: 'Feet' };

interface InfoPanelProps {
  sourceFormat: string | null;
  sourceSizeBytes: number | null;
  levels: LevelSelection;
}

export function InfoPanel({ sourceFormat, sourceSizeBytes, levels }: InfoPanelProps) {
  const session = useViewerSession();
  const { manifest, tree } = session.scene;
  const space = useScene(scene => scene.space);
  const isUnitAssumed = useScene(scene => manifest.unitAssumed && !scene.unitOverride && !manifest.unitOverride);
  const sourceSize = sourceSizeBytes ? ` · ${formatBytes(sourceSizeBytes)}` : '';

  return (
    <ViewerPanel title="Info" onClose={() => session.toggleTool('info')}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.section}>
          <FactRow label="Size" value={formatSize(space.bounds.getSize(new Vector3()).toArray(), space.unit)} />
          <FactRow label="Unit" value={UNIT_NAMES[space.unit] + (isUnitAssumed ? ' (assumed)' : '')} />
          <FactRow label="Components" value={tree.totalLeafCount.toLocaleString('en-US')} />
          <FactRow label="Triangles" value={manifest.triangleCount.toLocaleString('en-US')} />
          <FactRow label="Source" value={formatSourceFormat(sourceFormat) + sourceSize} />
        </View>
        {levels.isReduced && (
          <Banner
            tone="info"
            icon={Gauge}
            title="Shown at lower detail"
            message={`The full model is too large for this device, so ${formatCount(levels.rest.triangleCount, 'triangle')} are drawn.`}
          />
        )}
        {manifest.warnings.length > 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={formatCount(manifest.warnings.length, 'conversion warning')}
            message={manifest.warnings.map(warning => warning.detail).join('\n')}
          />
        )}
        <View style={styles.section}>
          <SectionTitle>Correct the unit</SectionTitle>
          <ToolSegments
            label="Unit"
            options={UNIT_OPTIONS}
            value={space.unit}
            onChange={unitOverride => session.updateState({ unitOverride })}
          />
          <Text variant="footnote" color="textMuted">
            Choose the unit the model was drawn in. The numbers stay the same.
          </Text>
        </View>
        <View style={styles.section}>
          <SectionTitle>Correct the up axis</SectionTitle>
          <ToolSegments
            label="Up axis"
            options={UP_AXIS_OPTIONS}
            value={space.upAxis}
            onChange={upAxis => session.setUpAxis(upAxis)}
          />
        </View>
      </ScrollView>
    </ViewerPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  section: { gap: spacing.sm },
});

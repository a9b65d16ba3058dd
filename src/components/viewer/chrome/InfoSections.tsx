import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import type { LengthUnit, Manifest } from '@/domain/manifest';
import { spacing } from '@/theme';
import { formatBytes, formatCount, formatSourceFormat } from '@/utils/format';
import { FactRow } from './FactRow';
import { UnitControl } from './UnitControl';
import { ViewerPanel } from './ViewerPanel';

const UNIT_NAMES = { mm: 'Millimetres', cm: 'Centimetres', m: 'Metres', in: 'Inches', ft: 'Feet' };

export interface SourceFacts {
  sourceFormat: string | null;
  sourceSizeBytes: number | null;
}

/** The Info panel, which each viewer fills with the parts below. */
export function InfoPanelFrame({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  return (
    <ViewerPanel title="Info" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </ViewerPanel>
  );
}

export function InfoSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

export function UnitRow({ unit, isAssumed }: { unit: LengthUnit; isAssumed: boolean }) {
  return <FactRow label="Unit" value={UNIT_NAMES[unit] + (isAssumed ? ' (assumed)' : '')} />;
}

export function SourceRow({ sourceFormat, sourceSizeBytes }: SourceFacts) {
  const sourceSize = sourceSizeBytes ? ` · ${formatBytes(sourceSizeBytes)}` : '';
  return <FactRow label="Source" value={formatSourceFormat(sourceFormat) + sourceSize} />;
}

export function WarningsBanner({ warnings }: Pick<Manifest, 'warnings'>) {
  return (
    warnings.length > 0 && (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={formatCount(warnings.length, 'conversion warning')}
        message={warnings.map(warning => warning.detail).join('\n')}
      />
    )
  );
}

export function UnitCorrection({ unit, onChange }: { unit: LengthUnit; onChange: (unit: LengthUnit) => void }) {
  return (
    <InfoSection title="Correct the unit">
      <UnitControl unit={unit} onChange={onChange} />
      <Text variant="footnote" color="textMuted">
        Choose the unit the model was drawn in. The numbers stay the same.
      </Text>
    </InfoSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  section: { gap: spacing.sm },
});

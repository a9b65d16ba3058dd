import type { DrawingSheet } from '@/domain/drawing/sheet';
import { getSheetUnit } from '@/domain/drawing/sheetUnit';
import type { LengthUnit, Manifest } from '@/domain/manifest';
import { formatSize } from '@/domain/viewer/units';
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

interface DrawingInfoPanelProps extends SourceFacts {
  manifest: Manifest;
  sheet: DrawingSheet;
  unitOverride: LengthUnit | null;
  onUnitChange: (unit: LengthUnit) => void;
  onClose: () => void;
}

export function DrawingInfoPanel(props: DrawingInfoPanelProps) {
  const { manifest, sheet, unitOverride, sourceFormat, sourceSizeBytes, onUnitChange, onClose } = props;
  const { unit, factor, isAssumed } = getSheetUnit(sheet, unitOverride ?? manifest.unitOverride);
  const [minX, minY, maxX, maxY] = sheet.fitBounds;
  return (
    <InfoPanelFrame onClose={onClose}>
      <InfoSection>
        <FactRow label="Sheet" value={sheet.name} />
        <FactRow
          label={sheet.kind === 'layout' ? 'Size on paper' : 'Size'}
          value={formatSize([(maxX - minX) * factor, (maxY - minY) * factor], unit)}
        />
        <UnitRow unit={unit} isAssumed={isAssumed} />
        <FactRow label="Sheets" value={manifest.sheets.length.toLocaleString('en-US')} />
        <FactRow label="Layers" value={manifest.layers.length.toLocaleString('en-US')} />
        <SourceRow sourceFormat={sourceFormat} sourceSizeBytes={sourceSizeBytes} />
      </InfoSection>
      <WarningsBanner warnings={manifest.warnings} />
      {sheet.kind === 'model' && <UnitCorrection unit={unit} onChange={onUnitChange} />}
    </InfoPanelFrame>
  );
}

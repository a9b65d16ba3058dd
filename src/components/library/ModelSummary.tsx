import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FormatBadge } from '@/components/common/FormatBadge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { DisplayStatus } from '@/hooks/useDisplayStatus';
import type { LibraryModel } from '@/services/library';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatBytes, formatDate, formatSourceFormat } from '@/utils/format';
import { STATUS_STYLES, StatusPill } from './StatusPill';

/** The status pill wraps below the name when less than this is left for the name, at 100% font size. */
const MIN_NAME_WIDTH = 84;

function formatMetadata(model: LibraryModel): string {
  const size = formatBytes(model.sourceSizeBytes ?? model.processedSizeBytes ?? 0);
  return `${size} · ${formatDate(model.createdAt)}${model.origin === 'shared' ? ' · Shared' : ''}`;
}

export function createAccessibilityLabel(model: LibraryModel, status: DisplayStatus): string {
  const parts = [
    model.name,
    STATUS_STYLES[status].label,
    formatSourceFormat(model.sourceFormat),
    formatMetadata(model),
  ];
  return [...parts, ...(model.offline ? ['On this device'] : [])].join(', ');
}

interface ModelSummaryProps {
  model: LibraryModel;
  status: DisplayStatus;
  /** Replaces the offline icon. */
  accessory?: ReactNode;
}

/** The name, status, format, size, date and offline icon of a library row or card. */
export function ModelSummary({ model, status, accessory }: ModelSummaryProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <View style={[styles.line, styles.titleLine]}>
        <Text
          font="semibold"
          color={status === 'needsConnection' ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={[styles.text, { minWidth: MIN_NAME_WIDTH * fontScale }]}
        >
          {model.name}
        </Text>
        <StatusPill status={status} />
      </View>
      <View style={styles.line}>
        <FormatBadge sourceFormat={model.sourceFormat} />
        <Text variant="footnote" color="textMuted" style={styles.text}>
          {formatMetadata(model)}
        </Text>
        {accessory ?? <OfflineIcon isOffline={model.offline} status={status} />}
      </View>
    </View>
  );
}

function OfflineIcon({ isOffline, status }: { isOffline: boolean; status: DisplayStatus }) {
  const styles = useStyles();
  if (isOffline) {
    return (
      <View style={styles.offlineBadge}>
        <Icon icon={ArrowDown} size={12} color="surface" strokeWidth={3} />
      </View>
    );
  }
  if (status === 'ready' || status === 'needsConnection') {
    return <Icon icon={status === 'ready' ? Cloud : CloudOff} color="textMuted" strokeWidth={1.75} />;
  }
  return null;
}

const useStyles = createThemedStyles(colors => ({
  summary: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  titleLine: { flexWrap: 'wrap', rowGap: spacing.xs },
  text: { flex: 1 },
  offlineBadge: { padding: 3, borderRadius: radii.full, backgroundColor: colors.success },
}));

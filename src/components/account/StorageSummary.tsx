import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Skeleton } from '@/components/common/LoadingState';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/format';

interface StorageCardProps {
  icon: LucideIcon;
  label: string;
  byteCount: number | undefined;
  isLoading?: boolean;
}

function StorageCard({ icon, label, byteCount, isLoading }: StorageCardProps) {
  const size = byteCount === undefined ? '—' : formatBytes(byteCount);
  return (
    <Card accessible aria-label={`${label}: ${size}`} style={styles.card}>
      <View style={styles.labelRow}>
        <Icon icon={icon} size={14} color="textMuted" />
        <Text variant="footnote" color="textMuted" style={styles.label}>
          {label}
        </Text>
      </View>
      {isLoading ? (
        <Skeleton width={80} height={26} />
      ) : (
        <Text variant="title" font="mono">
          {size}
        </Text>
      )}
    </Card>
  );
}

interface StorageSummaryProps {
  cloudBytes: number | undefined;
  isCloudLoading: boolean;
  deviceBytes: number;
}

export function StorageSummary({ cloudBytes, isCloudLoading, deviceBytes }: StorageSummaryProps) {
  return (
    <Section title="Storage used">
      <View style={styles.cards}>
        <StorageCard icon={Cloud} label="In the cloud" byteCount={cloudBytes} isLoading={isCloudLoading} />
        <StorageCard icon={Smartphone} label="On this device" byteCount={deviceBytes} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: spacing.xs, paddingRight: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { LibraryModel } from '@/services/library';
import { spacing } from '@/theme';
import { formatBytes, formatSourceFormat } from '@/utils/format';

/** Below this window width, at 100% font size, the facts form two rows. */
const MIN_WIDTH_FOR_ONE_ROW = 370;

export function ModelFacts({ model }: { model: LibraryModel }) {
  const { width, fontScale } = useWindowDimensions();
  const facts = {
    'Source format': formatSourceFormat(model.sourceFormat),
    'Source size': model.sourceSizeBytes === null ? '—' : formatBytes(model.sourceSizeBytes),
    'Processed size': model.processedSizeBytes === null ? '—' : formatBytes(model.processedSizeBytes),
    'Credits used': String(model.remote?.creditsCharged ?? 0),
  };
  return (
    <Card style={styles.card}>
      {Object.entries(facts).map(([label, value]) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.fact, width / fontScale < MIN_WIDTH_FOR_ONE_ROW && styles.halfWidth]}
        >
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text font="mono">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  fact: { gap: spacing.xs },
  halfWidth: { width: '48%' },
});

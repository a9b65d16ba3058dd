import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { STATUS_STYLES } from '@/components/library/StatusPill';
import type { LibraryModel } from '@/services/library';
import { createThemedStyles, radii, spacing, useTheme, type ColorName } from '@/theme';
import { formatDateTime } from '@/utils/format';

function listEvents(model: LibraryModel): { label: string; color: ColorName; at: string }[] {
  if (model.origin === 'shared') {
    return [{ label: 'Shared with you', color: 'success', at: model.createdAt }];
  }
  return (model.remote?.statusHistory ?? []).map(({ status, at }) => ({ ...STATUS_STYLES[status], at }));
}

export function StatusHistory({ model }: { model: LibraryModel }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const events = listEvents(model);
  if (events.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <SectionTitle>Status history</SectionTitle>
      <View>
        {events.map(({ label, color, at }, index) => {
          const isCurrent = index === events.length - 1;
          return (
            <View key={index} accessible style={styles.event}>
              <View style={styles.timeline}>
                <View style={[styles.line, index === 0 && styles.hidden]} />
                <View
                  style={[styles.dot, isCurrent && { borderColor: colors[color], backgroundColor: colors[color] }]}
                />
                <View style={[styles.line, isCurrent && styles.hidden]} />
              </View>
              <Text
                variant="footnote"
                font={isCurrent ? 'semibold' : 'regular'}
                color={isCurrent ? color : 'text'}
                style={styles.label}
              >
                {label}
              </Text>
              <Text variant="footnote" color="textMuted">
                {formatDateTime(at)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  event: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  timeline: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  dot: { width: 8, height: 8, borderRadius: radii.full, borderWidth: 1, borderColor: colors.textMuted },
  label: { flex: 1, paddingVertical: spacing.xs },
}));

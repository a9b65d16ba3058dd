import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Card, Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createThemedStyles, spacing } from '@/theme';
import { formatCount } from '@/utils/format';

function BalanceRow({ label, balance }: { label: string; balance: number }) {
  const styles = useStyles();
  return (
    <>
      <Divider />
      <View accessible style={styles.row}>
        <Text color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Text font="semibold">{formatCount(balance, 'credit')}</Text>
      </View>
    </>
  );
}

export function CostSummary({ cost, balance }: { cost: number; balance: number | undefined }) {
  const styles = useStyles();
  return (
    <>
      <Card style={styles.card}>
        <View accessible style={styles.row}>
          <View style={styles.label}>
            <Text font="semibold">Cost</Text>
            <Text variant="footnote" color="textMuted">
              1 credit per 50 MB, rounded up
            </Text>
          </View>
          <Text variant="title" font="bold">
            {formatCount(cost, 'credit')}
          </Text>
        </View>
        {balance !== undefined && (
          <>
            <BalanceRow label="Balance now" balance={balance} />
            <BalanceRow label="Balance after" balance={balance - cost} />
          </>
        )}
      </Card>
      <View style={styles.note}>
        <Icon icon={Info} size={16} color="textMuted" />
        <Text variant="footnote" color="textMuted" style={styles.label}>
          Credits are reserved now and charged when the model is ready. If processing fails, they are refunded.
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  note: { flexDirection: 'row', gap: spacing.sm },
}));

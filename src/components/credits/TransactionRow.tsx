import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import type { CreditTransaction } from '@/api/types';
import { Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { applyAlpha, createThemedStyles, radii, spacing } from '@/theme';
import { formatCount, formatDate } from '@/utils/format';

function describeTransaction(transaction: CreditTransaction): { title: string; kind: string; icon: LucideIcon } {
  const modelName = transaction.modelName ?? 'Deleted model';
  switch (transaction.reason) {
    case 'signup':
      return { title: 'Starting grant', kind: 'Sign-up', icon: Gift };
    case 'purchase':
      return { title: formatCount(transaction.amount, 'credit'), kind: 'Purchase', icon: CreditCard };
    case 'refund':
      return { title: modelName, kind: 'Refund', icon: Undo2 };
    case 'processing':
      return transaction.reserved
        ? { title: modelName, kind: 'Reserved', icon: Clock }
        : { title: modelName, kind: 'Processing', icon: Box };
  }
}

interface TransactionRowProps {
  transaction: CreditTransaction;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list that looks like a single card. */
export function TransactionRow({ transaction, isFirst, isLast }: TransactionRowProps) {
  const styles = useStyles();
  const { title, kind, icon } = describeTransaction(transaction);
  const isGrant = transaction.amount > 0;
  const amount = `${isGrant ? '+' : ''}${transaction.amount}`;
  const date = formatDate(transaction.createdAt);
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View accessible aria-label={`${title}, ${kind}, ${amount}, ${date}`} style={styles.row}>
        <View style={[styles.iconCircle, isGrant && styles.grantCircle]}>
          <Icon icon={icon} size={16} color={isGrant ? 'success' : 'textMuted'} />
        </View>
        <View style={styles.text}>
          <Text font="medium" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" color="textMuted">
            {kind} · {date}
          </Text>
        </View>
        <Text font="monoBold" color={isGrant ? 'success' : 'text'}>
          {amount}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  iconCircle: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  grantCircle: { backgroundColor: applyAlpha(colors.success, 0.12) },
  text: { flex: 1 },
}));

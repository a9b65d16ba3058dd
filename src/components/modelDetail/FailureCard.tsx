import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import type { Model } from '@/api/types';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { describeFailure } from '@/services/conversionFailure';
import type { LibraryModel } from '@/services/library';
import { applyAlpha, createThemedStyles, spacing } from '@/theme';
import { formatCount } from '@/utils/format';
import { RetryControls } from './RetryControls';

export function FailureCard({ model, job }: { model: LibraryModel; job: Model }) {
  const styles = useStyles();
  const { title, cause, advice, isTransient } = describeFailure(job);
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <View style={styles.titleRow}>
          <Icon icon={CircleAlert} size={20} color="danger" />
          <Text role="heading" variant="headline" font="semibold" color="danger" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text>{cause}</Text>
        <Text variant="footnote" color="textMuted">
          {advice}
        </Text>
      </View>
      <Banner tone="success" icon={Undo2} title={`${formatCount(job.creditCost, 'credit')} refunded`} />
      <RetryControls model={model} job={job} isRecommended={isTransient} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderColor: applyAlpha(colors.danger, 0.4) },
  explanation: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  title: { flex: 1 },
}));

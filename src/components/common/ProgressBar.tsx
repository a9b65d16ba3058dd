import { View } from 'react-native';
import { applyAlpha, createThemedStyles, radii, spacing } from '@/theme';
import { Text } from './Text';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" font="mono" color="info">
        {percent}%
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: applyAlpha(colors.textMuted, 0.22),
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.info },
}));

import { View, type DimensionValue } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';

export function Skeleton({ width, height }: { width: DimensionValue; height: number }) {
  const styles = useStyles();
  return <View style={[styles.skeleton, { width, height }]} />;
}

interface LoadingStateProps {
  /** The accessibility label. */
  label: string;
  rowCount?: number;
  /** More than one column gives cards instead of list rows. */
  columnCount?: number;
}

/** Skeleton rows that fade towards the bottom. */
export function LoadingState({ label, rowCount = 6, columnCount = 1 }: LoadingStateProps) {
  const styles = useStyles();
  const isGrid = columnCount > 1;
  const gap = isGrid ? spacing.lg : spacing.sm;
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.container, { gap }]}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap, opacity: 1 - rowIndex / (rowCount + 1) }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, !isGrid && styles.row]}>
              {isGrid ? <Skeleton width="100%" height={164} /> : <Skeleton width={60} height={60} />}
              <View style={styles.lines}>
                <Skeleton width="65%" height={14} />
                <Skeleton width="40%" height={12} />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flexShrink: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: {
    flex: 1,
    padding: 7,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lines: { flexGrow: 1, gap: 10, padding: spacing.md },
  skeleton: { borderRadius: radii.sm, backgroundColor: colors.surfaceRaised },
}));

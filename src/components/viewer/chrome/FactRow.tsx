import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';

/** A label and its measured value, side by side where they fit. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
      <Text variant="footnote" font="mono" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  value: { flexShrink: 1 },
});

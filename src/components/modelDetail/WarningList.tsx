import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import type { Warning } from '@/api/types';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';

export function WarningList({ warnings }: { warnings: Warning[] }) {
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionTitle>Warnings</SectionTitle>
      {warnings.map((warning, index) => (
        <View key={index} style={styles.warning}>
          <Icon icon={TriangleAlert} size={16} color="warning" />
          <Text variant="footnote" style={styles.detail}>
            {warning.detail}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: spacing.sm },
  detail: { flex: 1 },
});

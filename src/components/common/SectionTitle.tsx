import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="caption" font="semibold" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { letterSpacing: 0.7, textTransform: 'uppercase' },
});

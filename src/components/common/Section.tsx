import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { SectionTitle } from './SectionTitle';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View>
      <View style={styles.title}>
        <SectionTitle>{title}</SectionTitle>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

export const CONTENT_MAX_WIDTH = 640;

interface ScrollContentProps {
  maxWidth?: number;
  children: ReactNode;
}

/** The scrolling body of a screen: a centred column that ends above the bottom safe area. */
export function ScrollContent({ maxWidth = CONTENT_MAX_WIDTH, children }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { maxWidth, paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', gap: spacing.md, padding: spacing.lg },
});

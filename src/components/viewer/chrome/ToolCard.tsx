import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useViewerLayoutMode } from '@/hooks/viewer/useViewerLayoutMode';
import { createThemedStyles, radii } from '@/theme';
import { createFloatingStyle } from '@/theme/viewerTokens';

interface ToolCardProps {
  /** The accessibility label. */
  label: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The floating card that holds the controls of the active tool. */
export function ToolCard({ label, contentStyle, children }: ToolCardProps) {
  const styles = useStyles();
  const isLandscape = useViewerLayoutMode() === 'landscape';
  return (
    <View role="group" aria-label={label} style={[styles.card, isLandscape ? styles.beside : styles.below]}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: createFloatingStyle(colors, radii.lg),
  below: { alignSelf: 'center', width: '100%', maxWidth: 440, maxHeight: '70%' },
  beside: { alignSelf: 'flex-start', width: '50%', minWidth: 296, maxWidth: 340, maxHeight: '100%' },
}));

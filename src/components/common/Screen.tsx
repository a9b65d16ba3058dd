import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '@/hooks/useIsTablet';
import { createThemedStyles, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** Shows a back button instead of `headerLeft`. */
  onBack?: () => void;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  children: ReactNode;
}

/** A header above content, inside the top and side safe areas. The content handles the bottom one. */
export function Screen({ title, onBack, headerLeft, headerRight, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }, isTablet && styles.tabletHeader]}>
        <View style={styles.headerSide}>
          {onBack ? (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.backButton} />
          ) : (
            headerLeft
          )}
        </View>
        <Text role="heading" variant="headline" font="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <View style={[styles.headerSide, styles.headerRight]}>{headerRight}</View>
      </View>
      <View style={[styles.screen, sideInsets]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabletHeader: { paddingLeft: spacing.sm, paddingRight: spacing.sm },
  headerSide: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingLeft: spacing.lg },
  headerRight: { justifyContent: 'flex-end', paddingLeft: 0, paddingRight: spacing.lg },
  backButton: { marginLeft: -spacing.md },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

interface EmptyStateProps {
  /** Defaults to the logo. */
  icon?: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

const MIN_HEIGHT_FOR_ARTWORK = 600;

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_ARTWORK && (
        <View style={styles.artwork}>
          {icon ? <Icon icon={icon} size={36} color="textMuted" strokeWidth={1.5} /> : <Logo size={56} />}
        </View>
      )}
      <Text role="heading" variant="title" font="bold" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  artwork: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 288, marginBottom: spacing.sm },
}));

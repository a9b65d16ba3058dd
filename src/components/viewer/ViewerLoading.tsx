import { ActivityIndicator, Image, type ImageSourcePropType, View } from 'react-native';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';
import { createFloatingStyle } from '@/theme/viewerTokens';
import { ViewerBackdrop } from './chrome/ViewerBackdrop';
import type { ViewerHeaderProps } from './types';

interface ViewerLoadingProps extends ViewerHeaderProps {
  thumbnail: ImageSourcePropType | null;
  /** The name of the current step, such as "Downloading". */
  label: string;
  /** From 0 to 1, or null where it is unknown. */
  progress: number | null;
}

export function ViewerLoading({ thumbnail, label, progress, ...header }: ViewerLoadingProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = progress === null ? null : Math.floor(progress * 100);
  return (
    <ViewerBackdrop {...header}>
      <View style={styles.picture}>
        {thumbnail && (
          <Image aria-hidden source={thumbnail} resizeMode="contain" fadeDuration={0} style={styles.thumbnail} />
        )}
      </View>
      <View style={styles.card}>
        <View style={styles.status}>
          <Text aria-live="polite" font="semibold">
            {label}
          </Text>
          {percent === null && <ActivityIndicator color={colors.textMuted} />}
        </View>
        {percent !== null && <ProgressBar label={label} percent={percent} />}
      </View>
    </ViewerBackdrop>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { flex: 1, alignItems: 'center', padding: spacing.lg },
  thumbnail: { flex: 1, width: '100%', maxWidth: 560 },
  card: {
    ...createFloatingStyle(colors, radii.xl),
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));

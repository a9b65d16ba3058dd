import { View } from 'react-native';
import { createThemedStyles, radii } from '@/theme';
import { formatSourceFormat } from '@/utils/format';
import { Text } from './Text';

export function FormatBadge({ sourceFormat }: { sourceFormat: string | null }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="caption" font="monoBold" numberOfLines={1}>
        {formatSourceFormat(sourceFormat)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.xs,
    backgroundColor: colors.surfaceRaised,
  },
}));

import FileBox from 'lucide-react-native/icons/file-box';
import { View } from 'react-native';
import { FormatBadge } from '@/components/common/FormatBadge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { getFileExtension } from '@/domain/upload';
import type { PickedFile } from '@/platform/types';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatBytes } from '@/utils/format';

export function FileSummary({ file }: { file: PickedFile }) {
  const styles = useStyles();
  const extension = getFileExtension(file.name);
  return (
    <View style={styles.summary}>
      <View style={styles.iconFrame}>
        <Icon icon={FileBox} size={28} strokeWidth={1.75} />
      </View>
      <View style={styles.text}>
        <Text variant="headline" font="semibold" numberOfLines={2}>
          {file.name}
        </Text>
        <View style={styles.metadata}>
          {extension !== '' && <FormatBadge sourceFormat={extension} />}
          <Text variant="footnote" color="textMuted">
            {formatBytes(file.sizeBytes)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconFrame: { padding: spacing.lg, borderRadius: radii.sm, backgroundColor: colors.surfaceRaised },
  text: { flex: 1, gap: spacing.xs },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileBox from 'lucide-react-native/icons/file-box';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, spacing } from '@/theme';

interface RootFileSheetProps {
  visible: boolean;
  /** Paths inside the uploaded ZIP. */
  candidates: string[];
  onChoose: (rootPath: string) => void;
  onClose: () => void;
}

export function RootFileSheet({ visible, candidates, onChoose, onClose }: RootFileSheetProps) {
  const styles = useStyles();
  return (
    <Sheet visible={visible} title="Which file is the model?" onClose={onClose}>
      <View>
        {candidates.map(path => {
          const separatorIndex = path.lastIndexOf('/');
          return (
            <Touchable key={path} aria-label={path} onPress={() => onChoose(path)} style={styles.row}>
              <Icon icon={FileBox} size={22} color="textMuted" strokeWidth={1.75} />
              <View style={styles.text}>
                <Text font="medium">{path.slice(separatorIndex + 1)}</Text>
                {separatorIndex > 0 && (
                  <Text variant="footnote" color="textMuted">
                    {path.slice(0, separatorIndex)}
                  </Text>
                )}
              </View>
              <Icon icon={ChevronRight} color="textMuted" />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));

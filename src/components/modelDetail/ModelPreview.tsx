import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gradient } from '@/components/common/Gradient';
import { ThumbnailImage } from '@/components/library/Thumbnail';
import type { LibraryModel } from '@/services/library';
import { createThemedStyles, radii } from '@/theme';

export function ModelPreview({ model, style }: { model: LibraryModel; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.preview, style]}>
      <Gradient />
      <ThumbnailImage model={model} iconSize={48} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    aspectRatio: 1.75,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { Image, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { useThumbnail } from '@/hooks/useThumbnail';
import type { LibraryModel } from '@/services/library';
import { createThemedStyles, radii } from '@/theme';

function getPlaceholderIcon({ status, dimension }: LibraryModel): LucideIcon {
  if (status === 'uploading') {
    return FileUp;
  }
  if (status === 'failed') {
    return FileX;
  }
  return dimension === '2d' ? FileText : Box;
}

/** Fills a parent that centres its children: with the model's picture, or with an icon while it has none. */
export function ThumbnailImage({ model, iconSize }: { model: LibraryModel; iconSize: number }) {
  const styles = useStyles();
  const source = useThumbnail(model);
  return source ? (
    // The key stops a recycled list cell from showing the previous model's picture.
    <Image key={model.id} aria-hidden source={source} resizeMode="contain" style={styles.image} />
  ) : (
    <Icon icon={getPlaceholderIcon(model)} size={iconSize} color="textMuted" strokeWidth={1.5} />
  );
}

export function Thumbnail({ model, size }: { model: LibraryModel; size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <ThumbnailImage model={model} iconSize={24} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
  image: { position: 'absolute', width: '92%', height: '92%' },
}));

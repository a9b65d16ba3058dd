import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormatBadge } from '@/components/common/FormatBadge';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { StatusPill } from '@/components/library/StatusPill';
import { Thumbnail } from '@/components/library/Thumbnail';
import { useDisplayStatus } from '@/hooks/useDisplayStatus';
import type { LibraryModel } from '@/services/library';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/format';
import { RenameDialog } from './RenameDialog';

function describeContent({ dimension, componentCount, sheetCount, sourceFormat, origin }: LibraryModel): string {
  const contentCount =
    dimension === '3d'
      ? formatCount(componentCount ?? 0, 'component')
      : formatCount(sheetCount ?? 0, sourceFormat === 'pdf' ? 'page' : 'sheet');
  return `${dimension.toUpperCase()} · ${contentCount}${origin === 'shared' ? ' · Shared' : ''}`;
}

export function ModelHeading({ model }: { model: LibraryModel }) {
  const [isRenaming, setIsRenaming] = useState(false);
  const displayStatus = useDisplayStatus(model);
  const isReady = model.status === 'ready';
  return (
    <View>
      <View style={styles.heading}>
        {!isReady && <Thumbnail model={model} size={60} />}
        <View style={styles.text}>
          <Text role="heading" variant="title" font="bold" numberOfLines={4}>
            {model.name}
          </Text>
          <View style={styles.metadata}>
            <FormatBadge sourceFormat={model.sourceFormat} />
            <StatusPill status={displayStatus === 'needsConnection' ? model.status : displayStatus} />
            {isReady && (
              <Text variant="footnote" color="textMuted">
                {describeContent(model)}
              </Text>
            )}
          </View>
        </View>
        <IconButton icon={Pencil} label="Rename" variant="outline" onPress={() => setIsRenaming(true)} />
      </View>
      {isRenaming && <RenameDialog model={model} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
});

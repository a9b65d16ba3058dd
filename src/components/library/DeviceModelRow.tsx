import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { LibraryModel } from '@/services/library';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/format';
import { Thumbnail } from './Thumbnail';

/** A stored model with the space that it occupies. `children` is the trailing accessory. */
export function DeviceModelRow({ model, children }: { model: LibraryModel; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Thumbnail model={model} size={44} />
      <View style={styles.text}>
        <Text font="semibold" numberOfLines={1}>
          {model.name}
        </Text>
        <Text variant="footnote" color="textMuted">
          {formatBytes(model.unpackedSizeBytes ?? 0)}
          {model.origin === 'shared' && ' · Shared'}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

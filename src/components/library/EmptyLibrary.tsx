import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { FormatBadge } from '@/components/common/FormatBadge';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

const FEATURED_FORMATS = ['step', 'ifc', 'dwg', 'stl', 'pdf'];

export function EmptyLibrary({ onBrowseFormats }: { onBrowseFormats: () => void }) {
  return (
    <EmptyState
      title="No models yet — tap Upload"
      message="Pick a 2D or 3D CAD file up to 500&nbsp;MB. Your first 5 credits are free."
    >
      <Touchable aria-label="See supported formats" onPress={onBrowseFormats} style={styles.formats}>
        {FEATURED_FORMATS.map(sourceFormat => (
          <FormatBadge key={sourceFormat} sourceFormat={sourceFormat} />
        ))}
        <Text variant="footnote" font="semibold" color="accent" style={styles.link}>
          and more
        </Text>
      </Touchable>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  formats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  link: { marginLeft: spacing.xs },
});

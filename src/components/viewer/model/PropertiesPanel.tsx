import { useQuery } from '@tanstack/react-query';
import { SectionList, StyleSheet, View } from 'react-native';
import { queryKeys } from '@/api/queryKeys';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Skeleton } from '@/components/common/LoadingState';
import { Text } from '@/components/common/Text';
import type { PackageSource } from '@/domain/packageSource';
import { formatQuantity, groupProperties, readComponentProperties } from '@/domain/review/properties';
import { isLeaf } from '@/domain/viewer/componentTree';
import { getComponentCenter, getComponentSize } from '@/domain/viewer/modelSpace';
import { formatPosition, formatSize } from '@/domain/viewer/units';
import { useUnitSystem } from '@/hooks/review/useUnitSystem';
import { useScene, useViewerSession } from '@/hooks/viewer/useViewerSession';
import { DEVICE_QUERY_OPTIONS } from '@/services/queryClient';
import { spacing } from '@/theme';
import { FactRow } from '../chrome/FactRow';
import { ViewerPanel } from '../chrome/ViewerPanel';

/** Follows the selection, so that tapping one part after another shows each one's properties. */
export function PropertiesPanel({ source }: { source: PackageSource }) {
  const session = useViewerSession();
  const selectedIndex = useScene(scene => scene.selectedIndex);
  return (
    <ViewerPanel title="Properties" onClose={() => session.toggleTool('properties')}>
      {selectedIndex === null ? (
        <Text color="textMuted" style={styles.content}>
          Tap a part to see its properties.
        </Text>
      ) : (
        <PropertyList key={selectedIndex} source={source} componentIndex={selectedIndex} />
      )}
    </ViewerPanel>
  );
}

function PropertyList({ source, componentIndex }: { source: PackageSource; componentIndex: number }) {
  const { manifest, tree } = useViewerSession().scene;
  const space = useScene(scene => scene.space);
  const unitSystem = useUnitSystem(space.unit);
  const query = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.componentProperties(manifest.packageId, componentIndex),
    queryFn: () => readComponentProperties(source, componentIndex),
  });
  const { volume, area, properties } = query.data ?? { properties: [] };
  const component = tree.components[componentIndex];

  const header = (
    <View style={styles.rows}>
      <Text font="semibold">{component.name}</Text>
      <FactRow label="Bounding size" value={formatSize(getComponentSize(space, component), space.unit)} />
      <FactRow label="Centre" value={formatPosition(getComponentCenter(space, component), space.radius, space.unit)} />
      {!isLeaf(tree, componentIndex) && <FactRow label="Parts" value={String(tree.leafCounts[componentIndex])} />}
      {volume !== undefined && <FactRow label="Volume" value={formatQuantity(volume, 3, space.unit, unitSystem)} />}
      {area !== undefined && <FactRow label="Surface area" value={formatQuantity(area, 2, space.unit, unitSystem)} />}
    </View>
  );
  const emptyContents = {
    pending: <Skeleton width="100%" height={16} />,
    error: (
      <>
        <ErrorText message="The properties of this part couldn't be read." />
        <Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
      </>
    ),
    success: (
      <Text variant="footnote" color="textMuted">
        The source file says nothing more about this part.
      </Text>
    ),
  };
  return (
    <SectionList
      sections={groupProperties(properties)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={40}
      contentContainerStyle={[styles.content, styles.rows]}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.rows}>{emptyContents[query.status]}</View>}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="footnote" font="semibold" style={styles.groupTitle}>
          {section.title}
        </Text>
      )}
      renderItem={({ item }) => <FactRow label={item.name} value={item.value} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  rows: { gap: spacing.sm },
  groupTitle: { marginTop: spacing.sm },
});

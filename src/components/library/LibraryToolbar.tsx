import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ModelStatus } from '@/api/types';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { usePlatform } from '@/contexts/PlatformContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTablet } from '@/hooks/useIsTablet';
import { setPreferences, usePreferencesStore } from '@/store/preferencesStore';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { STATUS_STYLES } from './StatusPill';

export interface LibraryFilter {
  query: string;
  status: ModelStatus | null;
}

const STATUS_OPTIONS = [null, 'ready', 'processing', 'failed', 'uploading', 'queued'] as const;
const SORT_LABELS = { newest: 'Newest first', name: 'By name' };
/** The window width at 100% font size. */
const MIN_WIDTH_FOR_ONE_ROW = 800;

interface LibraryToolbarProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
  banner: ReactNode;
}

export function LibraryToolbar({ filter, onChange, banner }: LibraryToolbarProps) {
  const styles = useStyles();
  const platform = usePlatform();
  const isNarrow = useIsNarrow();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const sortOrder = usePreferencesStore(state => state.sortOrder);
  const isOneRow = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW;

  const statusChips = (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Status filter"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={isOneRow ? styles.inlineChips : styles.fullWidthChips}
      contentContainerStyle={styles.chips}
    >
      {STATUS_OPTIONS.map(status => (
        <Chip
          key={status ?? 'all'}
          label={status ? STATUS_STYLES[status].label : 'All'}
          selected={filter.status === status}
          onPress={() => {
            platform.triggerHaptic('selection');
            onChange({ ...filter, status });
          }}
        />
      ))}
    </ScrollView>
  );

  return (
    <View style={[styles.toolbar, isTablet && styles.tabletToolbar]}>
      {banner}
      <View style={styles.row}>
        <SearchField
          placeholder="Search models"
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
          style={styles.search}
        />
        {isOneRow && statusChips}
        <Touchable
          aria-label={`Sort: ${SORT_LABELS[sortOrder]}`}
          onPress={() => setPreferences({ sortOrder: sortOrder === 'newest' ? 'name' : 'newest' })}
          style={styles.sortButton}
        >
          <Icon icon={sortOrder === 'name' ? ArrowDownAZ : ArrowDownUp} size={16} color="textMuted" />
          {!isNarrow && (
            <Text variant="footnote" font="semibold">
              {SORT_LABELS[sortOrder]}
            </Text>
          )}
        </Touchable>
      </View>
      {!isOneRow && statusChips}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabletToolbar: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  inlineChips: { flexGrow: 1.8, flexBasis: 0 },
  fullWidthChips: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -6 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));

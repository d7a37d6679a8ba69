import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SearchField from '../../../components/forms/SearchField';
import SettingsButton from '../../../components/SettingsButton';
import SyncBanner from '../../../components/SyncBanner';
import { COLORS } from '../../../constants/colors';
import { FLOATING_SHADOW, PAGE_MARGIN, RADII, SPACING } from '../../../constants/layout';
import { useIsNarrow } from '../hooks/useIsNarrow';
import StageChips from './StageChips';

const SEARCH_LABEL = 'Search jobs, clients, addresses';

/** Search, Settings, the stage chips and the sync banner, floating over the map. */
export default function MapHeader({
  search,
  onQueryChange,
  onFilterChange,
  onSearchFocus,
  onSearchSubmit,
  onLayout,
}) {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.header, { marginTop: insets.top }]} onLayout={onLayout}>
      <View style={styles.searchBar}>
        <SearchField
          aria-label={SEARCH_LABEL}
          placeholder={isNarrow ? 'Search jobs' : SEARCH_LABEL}
          value={search.query}
          style={styles.searchField}
          boxStyle={styles.searchBox}
          onChangeText={onQueryChange}
          onFocus={onSearchFocus}
          onSubmitEditing={onSearchSubmit}
        />
        <SettingsButton />
      </View>
      {search.hasJobs && <StageChips search={search} onChange={onFilterChange} />}
      <SyncBanner style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: SPACING.sm, paddingBottom: 6, pointerEvents: 'box-none' },
  searchBar: {
    ...FLOATING_SHADOW,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: PAGE_MARGIN,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  searchField: { flex: 1 },
  searchBox: { borderWidth: 0, borderRadius: RADII.card, boxShadow: 'none' },
  banner: {
    ...FLOATING_SHADOW,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
});

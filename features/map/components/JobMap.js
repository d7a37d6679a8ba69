import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { useIsOwner } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useProjectLimit } from '../../projects/hooks/useProjectLimit';
import { useJobCamera } from '../hooks/useJobCamera';
import { useJobOrder } from '../hooks/useJobOrder';
import { useMapLayout } from '../hooks/useMapLayout';
import { useMapState } from '../hooks/useMapState';
import { useUserPosition } from '../hooks/useUserPosition';
import JobCardSheet from './JobCardSheet';
import JobList from './JobList';
import JobListSheet from './JobListSheet';
import JobPins from './JobPins';
import LocateButton from './LocateButton';
import MapButton from './MapButton';
import MapHeader from './MapHeader';

/** The Map tab. In a build without a map, the job list fills the screen. */
export default function JobMap() {
  const navigation = useNavigation();
  const hasMap = useServices().device.MapView !== null;
  const isOwner = useIsOwner();
  const { checkProjectLimit, upgradeSheet } = useProjectLimit();
  const userPosition = useUserPosition();
  const { position } = userPosition;
  const [order, changeOrder] = useJobOrder(userPosition);
  const state = useMapState({ hasMap, order, position });
  const { search, selectedJob } = state;
  const layout = useMapLayout({
    hasCard: Boolean(selectedJob),
    isListEmpty: search.jobs.length === 0,
  });
  const camera = useJobCamera({ search, selectedJob, position, aspectRatio: layout.aspectRatio });

  function startProject(coordinate) {
    function openForm() {
      state.clearSearch();
      navigation.navigate('ProjectForm', { coordinate });
    }
    if (checkProjectLimit(openForm)) openForm();
  }

  function selectFilter(filter) {
    state.setFilter(filter);
    if (filter === search.filter) camera.frameResults();
  }

  const buttonStyle = hasMap ? { bottom: layout.listHeight } : styles.buttonsOverList;
  return (
    <View style={styles.screen} onLayout={layout.onScreenLayout}>
      {hasMap && (
        <JobPins
          jobs={search.jobs}
          selectedJob={selectedJob}
          camera={camera}
          topInset={layout.mapTopInset}
          bottomInset={layout.mapBottomInset}
          showsUserLocation={position !== null}
          onSelect={state.showJob}
          onPress={state.clearSelection}
          onLongPress={isOwner ? startProject : undefined}
        />
      )}
      <MapHeader
        search={search}
        onQueryChange={state.setQuery}
        onFilterChange={selectFilter}
        onSearchFocus={state.startSearch}
        onSearchSubmit={state.collapseList}
        onLayout={layout.onHeaderLayout}
      />
      {!selectedJob && !state.isListExpanded && (
        <View style={[styles.buttons, buttonStyle]}>
          {hasMap && <LocateButton userPosition={userPosition} onLocate={camera.centerOn} />}
          {isOwner && <MapButton icon="add" label="New project" isPrimary onPress={startProject} />}
        </View>
      )}
      {(!selectedJob || !hasMap) && (
        <JobListSheet
          topInset={layout.sheetTopInset}
          collapsedHeight={hasMap ? layout.listHeight : null}
          isExpanded={state.isListExpanded}
          onExpand={state.expandList}
          onCollapse={state.collapseList}
        >
          <JobList
            search={search}
            order={order}
            position={position}
            onOrderChange={changeOrder}
            onSelect={state.showJob}
          />
        </JobListSheet>
      )}
      {selectedJob && (
        <JobCardSheet
          job={selectedJob}
          topInset={layout.sheetTopInset}
          onLayout={layout.onCardLayout}
          onClose={state.clearSelection}
        />
      )}
      {userPosition.permissionSheet}
      {upgradeSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.page },
  buttons: {
    position: 'absolute',
    right: PAGE_MARGIN,
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.lg,
    pointerEvents: 'box-none',
  },
  buttonsOverList: { bottom: 0, zIndex: 1 },
});

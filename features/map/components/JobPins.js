import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { areJobsAtOneSite, createJobMarker, createMarkers } from '../services/jobMarkers';
import SiteJobsSheet from './SiteJobsSheet';

/** The map with a pin for each of `jobs`. `camera` is from useJobCamera; other props go to MapView. */
export default function JobPins({ jobs, selectedJob, camera, onSelect, ...props }) {
  const { MapView } = useServices().device;
  const { width, height } = useWindowDimensions();
  const [siteJobs, setSiteJobs] = useState(null);
  const { visibleRegion } = camera;

  // The selected job keeps its own pin, inside a cluster and outside the filter.
  const markers = useMemo(() => {
    const otherJobs = jobs.filter((job) => job !== selectedJob);
    const otherMarkers = createMarkers(otherJobs, visibleRegion, { width, height });
    return selectedJob ? [...otherMarkers, createJobMarker(selectedJob, true)] : otherMarkers;
  }, [jobs, selectedJob, visibleRegion, width, height]);

  function handleMarkerPress(marker) {
    if (!marker.jobs) onSelect(marker);
    else if (areJobsAtOneSite(marker.jobs)) setSiteJobs(marker.jobs);
    else camera.zoomTo(marker.jobs);
  }

  return (
    // Once the user touches the map, a late position or a synced project no longer moves it.
    <View style={StyleSheet.absoluteFill} onTouchStart={camera.hold}>
      <MapView
        targetRegion={camera.targetRegion}
        markers={markers}
        onRegionChange={camera.reportRegion}
        onMarkerPress={handleMarkerPress}
        {...props}
      />
      {siteJobs && (
        <SiteJobsSheet jobs={siteJobs} onSelect={onSelect} onClose={() => setSiteJobs(null)} />
      )}
    </View>
  );
}

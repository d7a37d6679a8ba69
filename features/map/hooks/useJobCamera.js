import { useMemo, useState } from 'react';
import { createRegion, fitRegion, LNG_SPANS } from '../../../domain/mapRegions';
import { useInitialRegion } from './useInitialRegion';
import { useMapCamera } from './useMapCamera';

/** True for one render pass after `value` changes, so state can follow it without an effect. */
function useHasChanged(value) {
  const [previousValue, setPreviousValue] = useState(undefined);
  if (value !== previousValue) setPreviousValue(value);
  return value !== previousValue;
}

/** A `useMapCamera` that frames the results of `search`, and centers on `selectedJob`. */
export function useJobCamera({ search, selectedJob, position, aspectRatio }) {
  const { jobs, isNarrowed } = search;
  const initialRegion = useInitialRegion(position, aspectRatio);
  const automaticRegion = useMemo(
    () => (isNarrowed && jobs.length > 0 ? fitRegion(jobs, aspectRatio) : initialRegion),
    [isNarrowed, jobs, aspectRatio, initialRegion],
  );
  const camera = useMapCamera(automaticRegion);

  /** Keeps the zoom, unless it is too far out to tell streets apart. */
  function centerOn(coordinate) {
    const { lngSpan } = camera.visibleRegion;
    camera.moveTo(
      createRegion(coordinate, lngSpan > LNG_SPANS.city ? LNG_SPANS.district : lngSpan),
    );
  }

  if (useHasChanged(`${search.filter}:${search.query}`)) camera.reset();

  // The selection also changes from outside the map: a new project, or an edit that moves its pin.
  const selectionKey = selectedJob && `${selectedJob.id}:${selectedJob.lat},${selectedJob.lng}`;
  if (useHasChanged(selectionKey) && selectedJob) centerOn(selectedJob);

  const zoomTo = (coordinates) =>
    camera.moveTo(fitRegion(coordinates, aspectRatio, LNG_SPANS.building));

  return { ...camera, centerOn, zoomTo };
}

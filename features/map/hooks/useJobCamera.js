import { useMemo } from 'react';
import { createRegion, fitRegion, LNG_SPANS } from '../../../domain/mapRegions';
import { useHasChanged } from './useHasChanged';
import { useInitialRegion } from './useInitialRegion';
import { useMapCamera } from './useMapCamera';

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

  // A copy, because the map moves only to a new reference.
  const frameResults = () => camera.moveTo({ ...automaticRegion });

  return { ...camera, centerOn, zoomTo, frameResults };
}

import { useState } from 'react';

/**
 * Follows `automaticRegion` until `moveTo(region)` or `hold()`, and again after `reset()`. Pass
 * `targetRegion` and `reportRegion` to MapView; `visibleRegion` is where the map is, or is going.
 */
export function useMapCamera(automaticRegion) {
  const [requestedRegion, setRequestedRegion] = useState(null);
  const [report, setReport] = useState(null);
  const targetRegion = requestedRegion ?? automaticRegion;
  return {
    targetRegion,
    visibleRegion: report?.targetRegion === targetRegion ? report.region : targetRegion,
    reportRegion: (region) => setReport({ targetRegion, region }),
    moveTo: setRequestedRegion,
    hold: () => setRequestedRegion(targetRegion),
    reset: () => setRequestedRegion(null),
  };
}

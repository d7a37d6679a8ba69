import { useMemo } from 'react';
import { useSelector, useStableSelector } from '../../../hooks/useRecords';
import { groupJobsByFilter } from '../services/jobSearch';
import { selectActiveJobs, selectClosedJobs } from '../services/jobSelectors';

/** The user's jobs, narrowed by a search `query` and a stage `filter`. */
export function useJobSearch({ query, filter }) {
  const activeJobs = useSelector(selectActiveJobs);
  const closedJobs = useStableSelector(selectClosedJobs);
  const jobsByFilter = useMemo(
    () => groupJobsByFilter({ activeJobs, closedJobs, query }),
    [activeJobs, closedJobs, query],
  );
  const hasQuery = query.trim() !== '';
  return {
    query,
    filter,
    jobs: jobsByFilter[filter],
    jobsByFilter,
    hasQuery,
    hasJobs: activeJobs.length + closedJobs.length > 0,
    isNarrowed: hasQuery || filter !== 'all',
  };
}

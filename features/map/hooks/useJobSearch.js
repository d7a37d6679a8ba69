import { useEffect, useMemo } from 'react';
import { useSelector, useStableSelector } from '../../../hooks/useRecords';
import { createWarmUpTasks, searchJobs } from '../services/jobSearch';
import { selectActiveJobs, selectClosedJobs } from '../services/jobSelectors';

// Keeps the warm-up out of the launch, and out of the save that changed the jobs.
const WARM_UP_DELAY_MS = 500;

/** Closed jobs grow to thousands, so they are prepared for search in separate timer callbacks. */
function useSearchWarmUp(closedJobs, order, position) {
  useEffect(() => {
    const tasks = createWarmUpTasks(closedJobs, { order, position });
    let timer = setTimeout(runNextTask, WARM_UP_DELAY_MS);
    function runNextTask() {
      const runTask = tasks.shift();
      runTask();
      if (tasks.length > 0) timer = setTimeout(runNextTask);
    }
    return () => clearTimeout(timer);
  }, [closedJobs, order, position]);
}

/** The user's jobs, narrowed by a search `query` and a stage `filter`, and sorted as in sortJobs. */
export function useJobSearch({ query, filter, order, position }) {
  const activeJobs = useSelector(selectActiveJobs);
  const closedJobs = useStableSelector(selectClosedJobs);
  useSearchWarmUp(closedJobs, order, position);
  const results = useMemo(
    () => searchJobs({ activeJobs, closedJobs }, { query, filter, order, position }),
    [activeJobs, closedJobs, query, filter, order, position],
  );
  const hasQuery = query.trim() !== '';
  return {
    ...results,
    query,
    filter,
    hasQuery,
    hasJobs: activeJobs.length + closedJobs.length > 0,
    isNarrowed: hasQuery || filter !== 'all',
  };
}

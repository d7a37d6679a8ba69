import { useMemo } from 'react';
import { getInitialRegion } from '../../../domain/mapRegions';
import { isProjectActive } from '../../../domain/stages';
import { useCompany, useRecords } from '../../../hooks/useRecords';

/** Where a map opens. Closed projects count only when no project is active. */
export function useInitialRegion(position, aspectRatio) {
  const allProjects = useRecords('projects');
  const countryCode = useCompany()?.country;
  return useMemo(() => {
    const activeProjects = allProjects.filter(isProjectActive);
    const projects = activeProjects.length > 0 ? activeProjects : allProjects;
    return getInitialRegion({ position, projects, countryCode, aspectRatio });
  }, [allProjects, position, countryCode, aspectRatio]);
}

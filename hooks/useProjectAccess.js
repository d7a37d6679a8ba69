import { useIsOwner } from './useRecords';

/** `canManage`: edit the owner's records. `canContribute`: tick, log time and add photos. */
export function useProjectAccess(project) {
  const isOwner = useIsOwner();
  const canContribute = project.stage !== 'closed';
  return { isOwner, canManage: isOwner && canContribute, canContribute };
}

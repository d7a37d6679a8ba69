import { createRecordId } from './records/changes';
import { selectCompany } from './records/selectors';

export const MAX_MEDIA_BYTES = 100 * 1024 * 1024;

/**
 * A new, relative media key. The path names who may read it (the project, or without `projectId`
 * the company) and who may write it (the uid).
 */
export function createMediaKey(state, { projectId, extension }) {
  const scope = projectId ? `projects/${projectId}` : 'company';
  const suffix = /^[a-z0-9]{1,10}$/i.test(extension) ? extension.toLowerCase() : 'bin';
  return `companies/${selectCompany(state).id}/${scope}/${state.uid}/${createRecordId()}.${suffix}`;
}

/** The project id in `key`, or undefined for company media. */
export function getMediaProjectId(key) {
  return key.match(/^companies\/[^/]+\/projects\/([^/]+)\//)?.[1];
}

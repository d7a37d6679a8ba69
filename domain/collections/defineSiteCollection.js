import { recordId } from '../fields';
import { defineCollection } from './defineCollection';

/** A project child that the owner and the project's assignees read. */
export function defineSiteCollection({ fixedFields, ...options }) {
  return defineCollection({
    readers: 'assignees',
    isProjectChild: true,
    fixedFields: { projectId: recordId, ...fixedFields },
    ...options,
  });
}

import { createFormSchema } from '../../../domain/createFormSchema';
import { isPeriodValid } from '../../../domain/events';

const FIELD_NAMES = ['title', 'notes', 'projectId', 'start', 'end', 'allDay'];

/** The event form's schema. Only the owner's events may have no project. */
export function createEventSchema({ isOwner }) {
  return createFormSchema('events', FIELD_NAMES)
    .refine(isPeriodValid, { path: ['end'], message: 'The end must be after the start.' })
    .refine(({ projectId }) => isOwner || projectId !== null, {
      path: ['projectId'],
      message: 'Choose the project that this event is for.',
    });
}

import { z } from 'zod';
import { createFormSchema } from '../../../domain/createFormSchema';
import { pickFields } from '../../../utils/collections';
import { getCurrentDate } from '../../../utils/dates';

const FIELD_NAMES = ['title', 'address', 'startDate', 'dueDate', 'description', 'accessNotes'];

export const CLIENT_SCHEMA = createFormSchema('participants', ['name', 'phone', 'email']);

/**
 * `coordinate` is the pin, or null until it is placed. `client` is `{ id, name, phone, email }`,
 * without `id` for a client to be created with the project.
 */
export const PROJECT_SCHEMA = createFormSchema('projects', FIELD_NAMES)
  .extend({
    coordinate: createFormSchema('projects', ['lat', 'lng']).nullable(),
    client: CLIENT_SCHEMA.extend({ id: z.string().optional() })
      .nullable()
      .refine(Boolean, 'Choose a client, or add a new one.'),
  })
  .refine(({ address, coordinate }) => address !== '' || coordinate !== null, {
    path: ['address'],
    message: 'Enter the address, or drop a pin.',
  })
  .refine(({ startDate, dueDate }) => dueDate === null || dueDate >= startDate, {
    path: ['dueDate'],
    message: 'The due date can’t be before the start date.',
  });

export function getNewProjectValues(coordinate = null) {
  return {
    title: '',
    address: '',
    coordinate,
    client: null,
    startDate: getCurrentDate(),
    dueDate: null,
    description: '',
    accessNotes: '',
  };
}

export function getProjectValues(project) {
  return {
    ...pickFields(project, FIELD_NAMES),
    coordinate: pickFields(project, ['lat', 'lng']),
    client: {
      id: project.clientId,
      name: project.clientName,
      phone: project.clientPhone,
      email: project.clientEmail,
    },
  };
}

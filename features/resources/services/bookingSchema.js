import { createFormSchema } from '../../../domain/createFormSchema';

export const BOOKING_FIELD_NAMES = ['name', 'kind', 'from', 'to'];

export const BOOKING_SCHEMA = createFormSchema('resources', BOOKING_FIELD_NAMES).refine(
  ({ from, to }) => from <= to,
  { path: ['to'], message: 'The last day can’t be before the first.' },
);

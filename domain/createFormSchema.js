import { z } from 'zod';
import { pickFields } from '../utils/collections';
import { COLLECTIONS } from './collections';

/** A form schema made of `fieldNames` of `collection`, so a form validates as the store does. */
export function createFormSchema(collection, fieldNames) {
  return z.object(pickFields(COLLECTIONS[collection].fields, fieldNames));
}

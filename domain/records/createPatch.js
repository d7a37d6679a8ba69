import isDeepEqual from 'fast-deep-equal';
import { pickFields } from '../../utils/collections';
import { UserError } from '../../utils/UserError';
import { COLLECTIONS } from '../collections';

function parseFields(collection, values, fieldNames) {
  const parsed = {};
  for (const name of fieldNames) {
    const schema = COLLECTIONS[collection].fields[name];
    if (!schema) throw new Error(`Unknown field ${collection}.${name}`);
    const result = schema.safeParse(values[name]);
    if (!result.success) {
      throw new UserError(result.error.issues[0].message, { cause: `${collection}.${name}` });
    }
    parsed[name] = result.data;
  }
  return parsed;
}

/** A complete, validated record with the schema's defaults. */
export function buildRecord(collection, { id, ...values }, { uid, now }) {
  const { fields, fieldNamesByGroup, ownerField } = COLLECTIONS[collection];
  return {
    ...parseFields(collection, values, Object.keys({ ...fields, ...values })),
    id,
    [ownerField]: uid,
    createdAt: now,
    fieldGroupUpdatedAt: Object.fromEntries(
      Object.keys(fieldNamesByGroup).map((group) => [group, now]),
    ),
  };
}

function buildPartialRecord({ collection, fields }, existing, now) {
  const parsed = parseFields(collection, fields, Object.keys(fields));
  const partial = { fieldGroupUpdatedAt: {} };
  for (const [group, fieldNames] of Object.entries(COLLECTIONS[collection].fieldNamesByGroup)) {
    const isChanged = (name) => name in parsed && !isDeepEqual(parsed[name], existing[name]);
    if (!fieldNames.some(isChanged)) continue;
    Object.assign(partial, pickFields(existing, fieldNames), pickFields(parsed, fieldNames));
    // Exceeding the known timestamp lets an edit win on a slow clock.
    partial.fieldGroupUpdatedAt[group] = Math.max(
      now,
      (existing.fieldGroupUpdatedAt[group] ?? 0) + 1,
    );
  }
  return Object.keys(partial.fieldGroupUpdatedAt).length > 0 ? partial : null;
}

/**
 * Two devices can create the same fixed id offline. A group that only holds defaults gets timestamp
 * 0, so that it never overwrites what the other device entered.
 */
function buildCreatedRecord({ collection, id, fields }, { uid, now }) {
  const record = buildRecord(collection, { ...fields, id }, { uid, now });
  for (const [group, fieldNames] of Object.entries(COLLECTIONS[collection].fieldNamesByGroup)) {
    if (fieldNames.every((name) => fields[name] === undefined))
      record.fieldGroupUpdatedAt[group] = 0;
  }
  return record;
}

/**
 * Turns a change into `{ isCreate, record }`: a whole new record, or only the changed field groups
 * of `existing`. Returns null when nothing changes.
 */
export function createPatch(change, existing, { uid, now }) {
  if (existing) {
    const record = buildPartialRecord(change, existing, now);
    return record && { isCreate: false, record };
  }
  if (change.type === 'update') throw new UserError('This is no longer available to edit.');
  return { isCreate: true, record: buildCreatedRecord(change, { uid, now }) };
}
